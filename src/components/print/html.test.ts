import { renderLines } from "./elements";
import { html } from "./html";

test("escapes interpolated text", () => {
  expect(html`${`<b title="a" lang='b'>&`}`.markup).toBe(
    "&#60;b title=&#34;a&#34; lang=&#39;b&#39;&#62;&#38;"
  );
});

test("keeps nested markup, and escapes its text once", () => {
  expect(html`<p>${html`<b>${"&"}</b>`}</p>`.markup).toBe("<p><b>&#38;</b></p>");
});

test("prints zero, but not false or undefined", () => {
  expect(html`${[0, false, undefined]}`.markup).toBe("0");
});

test("renderLines keeps line breaks", () => {
  expect(html`${renderLines("a\r\nb")}`.markup).toBe("a<br />b");
});
