import { unitsKept } from "@/presentation/components/ui/unitsKept";

it("ties each figure to its unit, and to no other word", () => {
  const text = unitsKept("901 of 2,000 mg, 1½ cups, 8 fl oz, 3 grapes");
  expect(text.replaceAll("\u00a0", "_")).toBe("901 of 2,000_mg, 1½_cups, 8_fl_oz, 3 grapes");
});
