.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: light-dark(#dcdce4, #17171a);

  & iframe {
    width: 390px;
    height: min(820px, 100vh - 56px);
    border: 10px solid light-dark(#1c1c1e, #3a3a3c);
    border-radius: 30px;
  }

  & aside {
    width: 290px;
    max-height: 90vh;
    overflow: auto;
  }

  & h2 {
    margin: 24px 0 8px;
    font-size: 13px;
    text-transform: uppercase;
  }

  & .entry {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin: 0 0 6px;
    padding: 12px;
    border: none;
    border-radius: 10px;
    background: light-dark(#fff, #2c2c2e);
    font: inherit;
    text-align: start;
  }

  & small {
    display: block;
  }
}
