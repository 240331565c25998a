html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: -apple-system, 'Segoe UI', sans-serif;
}

#root {
  display: flex;
}

input,
textarea {
  outline: none;
}

.date-dialog {
  --accent: light-dark(#5756ce, #9c9bf7);

  box-sizing: border-box;
  width: 288px;
  border: none;
  border-radius: 14px;
  padding: 20px;
  background: light-dark(#fff, #2c2c2e);
  font-size: 17px;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  & label {
    display: grid;
    gap: 12px;
    font-weight: 600;
  }

  & input,
  & button {
    min-height: 48px;
    padding: 0 12px;
    border: none;
    border-radius: 10px;
    background: light-dark(#f2f2f6, #1c1c1e);
    font: inherit;
  }

  & input {
    font-weight: 400;
  }

  & button {
    flex: 1;
    color: var(--accent);
    font-weight: 600;
  }

  & button:last-child {
    background: var(--accent);
    color: light-dark(#fff, #000);
  }

  & div {
    display: flex;
    gap: 8px;
    margin-top: 16px;
  }
}

.viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #111;

  & video {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  & button {
    position: relative;
    min-height: 44px;
    padding: 0 18px;
    border: none;
    border-radius: 22px;
    background: #fff;
    color: #000;
    font: inherit;
  }
}

/*
 * A phone neither restyles nor paints a covered screen or another tab, but keeps
 * it laid out. Without that a list forgets where it was scrolled to.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

/* On children, since Chromium can leave this on an element whose inline style changes. */
[aria-hidden='true'][style*='display: none'] > *,
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
