body {
  margin: 0;
  background: #e8ebf0;
  color: #171c24;
  font: 14px Lato-Regular;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

iframe {
  max-height: calc(100vh - 52px);
  border: 10px solid #171c24;
  border-radius: 44px;
  background: white;
  box-shadow: 0 12px 40px #10182833;

  @media (min-width: 960px) {
    position: sticky;
    top: 16px;
  }
}

aside {
  display: grid;
  flex: 0 1 480px;
  gap: 12px;
}

section {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 16px;
  background: white;
}

h1,
h2,
p,
ol {
  margin: 0;
}

h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 20px Lato-Black;

  img {
    width: 32px;
  }
}

h2,
strong {
  display: block;
  color: #171c24;
  font: 14px Lato-Black;
}

p,
output {
  color: #566070;
}

li {
  padding: 3px 0;
  overflow-wrap: anywhere;
}

button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #f0f3f7;
  color: #475161;
  font: 13px Lato-Bold;
  cursor: pointer;

  &:hover {
    background: #e1effd;
  }

  &[aria-pressed='true'] {
    background: #0a62b5;
    color: white;
  }
}

.option-group {
  display: grid;
  grid-template-columns: 104px 1fr;
  align-items: center;

  div {
    display: flex;
    gap: 4px;
  }

  button {
    flex: auto;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 6px;

  button {
    flex: auto;
    background: #e1effd;
    color: #0a5aa8;
  }

  output {
    width: 100%;
  }
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;

  button {
    text-align: left;
  }
}
