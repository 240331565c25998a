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
  border: none;
  border-radius: 14px;
  padding: 20px;

  & label {
    display: grid;
    gap: 12px;
    font-weight: 600;
  }

  & input,
  & button {
    min-height: 44px;
    padding: 0 12px;
    font: inherit;
  }

  & div {
    display: flex;
    justify-content: end;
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

/* A phone keeps a covered screen laid out. Without that a list forgets where it was scrolled to. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
