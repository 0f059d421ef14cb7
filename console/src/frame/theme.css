@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 500 800;
  font-display: swap;
  src: url('pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2');
}

/* The build rewrites light-dark() for older browsers, and needs both schemes named here. */
:root[data-mantine-color-scheme='dark'] {
  color-scheme: dark;
}

:root {
  color-scheme: light;
  --page: light-dark(#f8f8f8, #121212);
  --inset: light-dark(#f3f3f3, #1e1e1e);
  --card: light-dark(#fefefe, #262626);
  --border: light-dark(#e8e8e8, #333333);
  --outline: light-dark(#8f8f8f, #787878);
  --text: light-dark(#1a1a1a, #f5f5f5);
  --secondary: light-dark(#6b6b6b, #b0b0b0);
  --brand: light-dark(#4f5fcf, #a78bfa);
  --error: light-dark(#c62828, #f87171);
  --success: light-dark(#15803d, #22c55e);
  --warning: light-dark(#b45309, #f59e0b);
  --on-fill: light-dark(#ffffff, #121212);
  --card-shadow: 0 4px 12px light-dark(#0000000f, transparent);
  --signature: linear-gradient(135deg, #667eea, #764ba2);
  --backdrop: linear-gradient(
    135deg,
    light-dark(#667eea, #1a1a1a),
    light-dark(#764ba2, #2d2d2d),
    light-dark(#f093fb, #1a1a1a)
  );
}

body {
  background: var(--page);
  letter-spacing: -0.1px;
  overflow-wrap: break-word;
}

h1:focus {
  outline: none;
}

.mantine-Checkbox-input:not(:checked),
.mantine-Input-wrapper:not([data-error]) .mantine-Input-input:not(:focus-within) {
  border-color: var(--outline);
}

.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd-focus);
}

.mantine-Chip-label {
  height: 44px;
  font-weight: 600;
}
