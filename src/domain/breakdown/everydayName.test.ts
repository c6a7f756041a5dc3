import { everydayDishName, everydayName } from "./everydayName";

it.each([
  ["Salt, table", "salt"],
  ["Cheese, mozzarella, low moisture, part-skim", "mozzarella cheese"],
  ["Cheese, NFS", "cheese"],
  ["Fast food, biscuit", "biscuit"],
  ["Restaurant, Chinese, fried rice, without meat", "fried rice"],
  ["School Lunch, pizza, cheese topping, thin crust", "pizza"],
  ["Cereals, QUAKER, corn grits, instant, plain, dry", "corn grits"],
  ["Cereals, CREAM OF WHEAT, instant, dry", "cream of wheat"],
  ["Pork, cured, ham, boneless, regular (approximately 11% fat), roasted", "ham"],
  ["Beef, cured, dried", "beef"],
  ["Fish, tuna, light, canned in water, drained solids", "tuna"],
  ["Fish, cooked, as ingredient", "fish"],
  ["Tomato products, canned, sauce", "tomato sauce"],
  ["Egg, white, raw, fresh", "egg white"],
  ["Chicken, liver, all classes, cooked, simmered", "chicken liver"],
  ["Salad dressing, ranch dressing, regular", "ranch dressing"],
])("says “%s” as “%s”", (description, said) => expect(everydayName(description)).toBe(said));

it.each([
  ["Soup, chicken noodle", "chicken noodle soup"],
  ["Tuna salad, made with Italian dressing", "tuna salad"],
  ["Beef, potatoes, and vegetables; no sauce", null],
  ["Stewed, seasoned, ground beef and pork, Mexican style", null],
  ["Swedish meatballs with cream or white sauce", null],
  ["My usual", null],
  ["🍲", null],
])("calls the dish “%s” %p", (name, said) => expect(everydayDishName(name)).toBe(said));
