html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#fff, #000);
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

.preview-message {
  margin: auto;
  padding: 24px;
  font: 13px/20px monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* Phone frame, shown in a wide desktop window. */

#root:has(> .phone-frame) {
  overflow: auto;
  background: light-dark(#dcdcdc, #1f1f1f);
}

.phone-frame {
  flex: none;
  width: 390px;
  /* A shorter window shortens the phone, down to the smallest supported one. */
  height: clamp(640px, 100% - 2px, 844px);
  margin: auto;
  border: 1px solid light-dark(#a6a6a6, #595959);
}

/* Simulated status bar, home indicator and safe-area insets (?systemBars). */

.system-bars {
  --inset-top: 47px;
  --inset-side: 0px;
  --inset-bottom: 34px;

  @media (max-height: 700px) {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }

  @media (min-width: 600px) and (min-height: 600px) {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }

  @media (orientation: landscape) and (max-height: 599px) {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides its reader. */
.system-bars [style*='safe-area-inset-top'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

.system-bars::before,
.system-bars::after {
  position: fixed;
  z-index: 1;
  pointer-events: none;
}

.system-bars::before {
  content: '9:41' / '';
  left: 44px;
  height: var(--inset-top);
  overflow: hidden;
  font: 14px / calc(var(--inset-top) + 6px) monospace;
  text-size-adjust: 100%;
}

.system-bars::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
