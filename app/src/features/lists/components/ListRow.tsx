import type { ComponentProps, ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import {
  type Contents,
  particularsOf,
  totalsOf,
} from '@almirah/core/belongings/lists';

import { Row } from '../../../components';
import { useServices } from '../../../services';
import { LIST_LOOKS } from '../listTypes';

interface Props extends Partial<ComponentProps<typeof Row>> {
  contents: Contents;
}

export function ListRow({ contents, ...row }: Props): ReactElement {
  const { list, lines } = contents;
  const { locale } = useServices().device;
  const { icon, hue } = LIST_LOOKS[list.type];
  const [total, ...others] = totalsOf(lines, 'valueMinor', locale, 'whole');
  const count = plural(lines.length, 'item');
  return (
    <Row
      solidIcon
      icon={icon}
      hue={hue}
      title={list.title}
      subtitle={[count, ...particularsOf(list).slice(0, 1)].join(' · ')}
      value={total}
      valueCaption={others.map(other => `+ ${other}`).join('\n')}
      {...row}
    />
  );
}
