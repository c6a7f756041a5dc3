const BEYOND_ASCII = /[^ -~]/;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Where 0 stands in each script with digits of its own, from Arabic to Mongolian. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x17e0, 0x1810,
];

function latinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Any keyboard's digits, fractions, number marks and spaces as ASCII: "١½" is "1 1/2". */
export function plainDigits(text: string, decimalMark = "."): string {
  const plain = BEYOND_ASCII.test(text)
    ? text
        .replace(VULGAR_FRACTION, " $&")
        .normalize("NFKC")
        .replace(INVISIBLE, "")
        .replace(/[\u0660-\u1819]/g, latinDigit)
        .replace(/[⁄∕]/g, "/")
        .replace(/[‐-—−]/g, "-")
        .replace(/\u066b/g, decimalMark)
        .replace(/\u066c/g, "'")
        .replace(/\u060c/g, ",")
    : text;
  return plain.replace(/\s+/g, " ").trim();
}
