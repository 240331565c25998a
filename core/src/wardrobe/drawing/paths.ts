/**
 * Completes a symmetrical outline from its right half, which starts and ends on
 * the centre line (x = 0) and uses only absolute M, L, Q and C commands.
 */
export function whole(half: string): string {
  const steps = (half.match(/[MLQC][^MLQC]+/g) ?? []).map(step => ({
    command: step.charAt(0),
    points: (step.match(/-?[\d.]+ -?[\d.]+/g) ?? []).map(mirrorPoint),
  }));
  const back = steps.slice(1).map(({ command, points }, index) => {
    const controls = points.slice(0, -1).reverse();
    return command + [...controls, steps[index]?.points.slice(-1)].join(' ');
  });
  return `${half}${back.reverse().join('')}Z`;
}

function mirrorPoint(point: string): string {
  return point.startsWith('-') ? point.slice(1) : `-${point}`;
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  const arc = `A${rx} ${ry} 0 1 0`;
  const [left, right] = [tidy(x - rx), tidy(x + rx)];
  return `M${left} ${tidy(y)}${arc} ${right} ${tidy(y)}${arc} ${left} ${tidy(y)}Z`;
}

export function roundedBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [across, down] = [tidy(width - 2 * radius), tidy(height - 2 * radius)];
  const corner = `a${radius} ${radius} 0 0 1`;
  return (
    `M${tidy(x + radius)} ${y}h${across}${corner} ${radius} ${radius}v${down}${corner} ${-radius} ${radius}` +
    `h${-across}${corner} ${-radius} ${-radius}v${-down}${corner} ${radius} ${-radius}Z`
  );
}

/** Rounds to a tenth of a unit, which is finer than any screen shows. */
export function tidy(value: number): number {
  return Math.round(value * 10) / 10;
}
