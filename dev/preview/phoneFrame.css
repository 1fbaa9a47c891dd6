/* In a window wider than a phone, the app is drawn at a phone's size. */
@media (min-width: 600px) {
  html {
    display: flex;
    background: radial-gradient(circle at 50% 30%, #ecfdf5, #cbd5e1);
  }

  html body {
    width: 402px;
    height: min(860px, 100vh - 32px);
    margin: auto;
    border-radius: 32px;
    box-shadow:
      0 0 0 6px #0f172a,
      0 24px 64px rgb(15 23 42 / 35%);
    /* Clips the content, and positions modals within the frame. */
    contain: strict;
  }
}
