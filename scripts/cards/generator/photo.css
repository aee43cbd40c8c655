/* The scene: a sheet on a surface, under a shadow. sceneRenderer.js sets the custom properties. */
body {
  margin: 0;
}
.scene {
  position: relative;
  width: var(--width);
  padding: calc(var(--width) * 0.12);
  overflow: hidden;
  perspective: calc(var(--width) * 2);
}
.scene::after {
  content: '';
  position: absolute;
  inset: 0;
  background: linear-gradient(var(--shadow-angle), #100a04 30%, #100a0450 42%, transparent);
  opacity: var(--shadow-opacity);
}
.sheet {
  padding: 28px 36px;
  background: var(--paper);
  box-shadow: 2px 5px 12px #0008;
  color: #1e1e22;
  font:
    17px/24px var(--font),
    'Anek Kannada';
  transform: var(--transform);
}
.scanner {
  padding: 0;
}
.wood {
  background: repeating-linear-gradient(94deg, #6d4a2c, #82593a 23px, #5f3f25 31px, #6d4a2c 58px);
}
.cloth {
  background:
    repeating-linear-gradient(3deg, #fff2 0 6px, transparent 6px 44px),
    repeating-linear-gradient(93deg, #fff2 0 6px, transparent 6px 44px), #27466b;
}
.floor {
  background: radial-gradient(at 30% 20%, #a9a59b, #77746d);
}

/* Text */
h1 {
  margin: 0 0 14px;
  font-size: 24px;
  text-align: center;
}
h2 {
  margin: 16px 0 8px;
  font-size: 19px;
}
p {
  margin: 8px 0;
}
.banner {
  padding: 8px;
  background: #f0c24b;
  text-align: center;
}
.details {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
  margin-bottom: 16px;
}

/* Tables */
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 4px 8px;
  text-align: left;
}
.ruled :is(th, td) {
  border: 1px solid #333;
}
.underlined :is(th, td) {
  border-bottom: 1px solid #888;
}
.unruled th {
  background: #ddd;
}
.centred :is(th, td) {
  text-align: center;
}
.wrapped .label {
  width: 14ch;
}
.national {
  background: #dcebcb;
}
.national :is(th, td) {
  padding: 3px 4px;
  border: 1px solid #a9bd96;
}
.national tr > :is(:nth-child(1), :nth-child(3)) {
  text-align: right;
}

/* Remarks */
.coloured :is(.severe, td:has(.severe)) {
  background: #ee6a4d;
}
.coloured :is(.poor, td:has(.poor)) {
  background: #eda53a;
}
.coloured :is(.fair, td:has(.fair)) {
  background: #f3e655;
}
.coloured :is(.good, td:has(.good)) {
  background: #74c655;
}

/* Panels and blocks */
.spread {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 56px;
  background: linear-gradient(90deg, transparent 49%, #0002 50%, transparent 50.2%);
}
.blocks {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 14px;
}
.blocks > div {
  display: grid;
  gap: 6px;
  padding: 12px;
  border: 1px solid #999;
  border-radius: 8px;
}
.blocks strong {
  font-size: 21px;
}
.blocks span {
  float: right;
  padding: 0 6px;
  border-radius: 4px;
}
