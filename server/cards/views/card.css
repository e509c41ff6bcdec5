* {
  box-sizing: border-box;
  margin: 0;
}
body {
  padding: 0 12px;
  background: #fff1f2;
  color: #111827;
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
  word-wrap: break-word;
}
main {
  max-width: 420px;
  margin: auto;
}
a,
button,
h1,
.rose {
  color: #be123c;
}
a:active,
button:active {
  opacity: 0.6;
}
h1,
h2,
dd,
.serif {
  font-family: Georgia, serif;
  font-weight: 400;
  text-wrap: balance;
}
.quiet {
  color: #4b5563;
  font-size: 14px;
}
.caps,
dt {
  color: #4b5563;
  font-size: 13px;
  letter-spacing: 2px;
  text-transform: uppercase;
}
.pill {
  display: inline-block;
  padding: 4px 14px;
  border-radius: 20px;
  font-weight: 600;
}
.link {
  display: inline-block;
  padding: 11px 8px;
  border: 0;
  background: none;
  font: inherit;
  text-decoration: underline;
}

nav {
  height: 48px;
  text-align: left;
}
nav a {
  display: inline-block;
  padding: 9px 0;
  font-size: 15px;
}
nav .link {
  float: right;
  padding: 13px 4px;
}

.cover {
  position: relative;
  display: block;
  overflow: hidden;
  border-radius: 16px 16px 0 0;
  background: #e11d48;
}
.cover svg {
  display: block;
  width: 100%;
  height: 184px;
}
.cover img {
  position: relative;
  display: block;
  width: 100%;
  max-height: 480px;
  max-height: 68vh;
  object-fit: contain;
}
.cover .blur {
  position: absolute;
  top: 0;
  height: 100%;
  object-fit: fill;
  filter: blur(24px);
  transform: scale(1.3);
}

.paper {
  padding: 0 16px;
  background: #fff;
}
header {
  padding-top: 20px;
}
h1 {
  margin: 6px 0 4px;
  font-size: 34px;
  line-height: 1.15;
}
.day {
  font-size: 20px;
  font-style: italic;
}
header .quiet {
  margin-top: 6px;
}
dl:before {
  display: block;
  width: 56px;
  margin: 16px auto;
  border-top: 3px double #f59e0b;
  content: '';
}
dd {
  font-size: 19px;
  line-height: 1.3;
}
dt {
  margin: 4px 0 2px;
}
dd + dt {
  margin-top: 8px;
}

.tear {
  position: relative;
  margin: 22px 0 18px;
  border-top: 2px dashed #fecdd3;
}
.tear:before,
.tear:after {
  position: absolute;
  top: -13px;
  left: -28px;
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background: #fff1f2;
  content: '';
}
.tear:after {
  right: -28px;
  left: auto;
}
h2 {
  font-size: 23px;
  line-height: 1.25;
}
.admits {
  margin-top: 6px;
  background: #fff1f2;
  color: #be123c;
}
.qr {
  display: block;
  width: 246px;
  max-width: 100%;
  margin: auto;
  image-rendering: pixelated;
}
.code {
  font-size: 32px;
  font-weight: 700;
  letter-spacing: 4px;
}
.foot {
  padding-bottom: 18px;
  border-radius: 0 0 16px 16px;
}
.message {
  font-size: 17px;
  font-style: italic;
  white-space: pre-line;
}

.panel {
  margin-top: 12px;
  padding: 20px 16px;
  border-radius: 16px;
  background: #fff;
}
.button,
select {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 10px;
  padding: 12px 8px;
  border: 1px solid;
  border-radius: 12px;
  background: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.soft {
  border-color: #fff1f2;
  background: #fff1f2;
}
.main {
  border-color: #e11d48;
  background: #e11d48;
  color: #fff;
}
label {
  display: block;
  margin-top: 12px;
}
select {
  margin-top: 4px;
  border-color: #6b7280;
  color: #111827;
}
.told {
  padding: 12px;
  border-radius: 12px;
  background: #f3f4f6;
}
/* The three answers. */
.none {
  background: #be123c;
  color: #fff;
}
.coming {
  background: #dcfce7;
  color: #166534;
}
.notComing {
  background: #e5e7eb;
  color: #111827;
}
footer {
  padding: 12px 16px 28px;
}

/* An answer loads the page again with other buttons under the finger, which must ignore a double tap's second half. */
:target button {
  animation: ignore 0.6s;
}
@keyframes ignore {
  from,
  to {
    pointer-events: none;
  }
}

.long h1 {
  font-size: 26px;
}
.long .paper h2,
.long dd,
.long .day {
  font-size: 18px;
}
.longest .paper {
  padding-right: 8px;
  padding-left: 8px;
}
.longest .tear {
  margin: 14px 8px;
}
.longest h1 {
  font-size: 18px;
}
.longest .paper h2,
.longest dd,
.longest .day,
.longest header .quiet {
  font-size: 14px;
  line-height: 1.25;
}

/*
The QR code ends within two screens, in any font. The column is held to that height, and only the cover gives way.
What follows the code has no height of its own, so it is not counted.
*/
@media (orientation: portrait) {
  @supports (display: flex) and (height: 1vh) {
    .card {
      display: flex;
      flex-direction: column;
      max-height: 199vh;
    }
    .card > * {
      flex: none;
    }
    .card .cover {
      display: flex;
      flex: 0 1 auto;
      flex-direction: column;
      min-height: 48px;
    }
    .cover > * {
      min-height: 0;
    }
    .rest {
      height: 0;
    }
  }
}
