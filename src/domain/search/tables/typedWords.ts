import { stemsOf } from "@/domain/search/words";

// What the words that people type say about the food. Any other word may be its name.

/** They change the minerals, so a food without them is never the food meant. */
export const BINDING = stemsOf(`
  no_salt low_sodium salt sodium salted with_salt brined pickled substitute imitation lite potassium
  phosphorus low_potassium low_phosphorus low_protein reduced_potassium reduced_phosphorus
  reduced_protein no_potassium no_phosphorus no_phosphate`);

const SIZES = "small medium large big little jumbo mini extra thick thin sized size giant tiny";
const PRAISE = `fresh freshly ripe organic free_range good best quality pure real natural virgin
  homemade home store bought leftover regular ordinary usual unwaxed premium seasonal farm local
  favorite assorted various very`;
const TEMPERATURES =
  "cold chilled warm lukewarm cool boiling room temperature softened melted thawed";
const KNIFE_WORK = `chopped diced sliced minced grated shredded crushed cubed halved quartered
  crumbled torn shaved julienned flaked slivered pitted stoned cored seeded deseeded trimmed shelled
  deveined hulled rinsed washed drained sifted beaten packed squeezed cracked finely coarsely thinly
  roughly lightly firmly fine coarse boneless bone boned cut runny clear flaky unbleached`;
const PIECES = `piece slice chunk cube wedge half segment section sprig stalk stem floret spear
  clove head bunch bulb leaf thread strand pod stick sheet fillet filet rasher kernel shaving
  link ear knob pinch dash handful cup glass bowl mug plate serving portion side`;

/** They make next to no difference, so the plain food is as good without them. */
export const INCIDENTAL = stemsOf([SIZES, PRAISE, TEMPERATURES, KNIFE_WORK, PIECES].join(" "));

const COLOURS = "red green yellow white black brown purple pink golden dark pale";
const WAYS_TO_COOK = `baked boiled steamed grilled broiled roasted roast fried sauteed poached braised
  stewed seared blackened barbecued microwaved blanched charred caramelized caramelised wilted`;
const COOKING = `${WAYS_TO_COOK} raw cooked uncooked toasted mashed pureed pan
  deep oven air stir ground dried dry frozen iced hot
  instant quick active prepared ready rolled brewed cooking process processed smoked whipped spiced seasoned marinated`;
const KINDS = `plain whole baby young new mature aged mild sharp strong sweet spicy tender soft hard firm
  crisp crispy crunchy creamy smooth chunky crusty stale lean wild mixed seedless flat curly long
  short unsweetened flakes root meat skin peel shell style flavored flavoured flavor flavour`;
const PLACES = `english french italian spanish greek mexican chinese japanese thai indian asian
  american scottish irish german swiss dutch danish korean mediterranean atlantic pacific alaskan
  california florida southern country`;
const MAKERS = `campbells progresso heinz hunts kraft kelloggs quaker nabisco keebler nestle
  hellmanns dukes frenchs jif skippy smuckers welchs motts dole del monte libbys tropicana
  folgers maxwell house nescafe lipton tetley twinings dannon danone yoplait chobani fage activia
  oikos breyers haagen dazs sargento tillamook kerrygold lurpak daisy tyson perdue butterball hormel
  oscar mayer hillshire johnsonville jimmy dean boars starkist bumble bee bushs goya barilla
  ronzoni pillsbury betty crocker duncan hines sara lee pepperidge thomas hovis warburtons
  kingsmill mcvities lays planters orville redenbacher stouffers swanson birds eye ore ida ocean
  spray minute maid silk kirkland kroger walmart aldi tesco sainsburys asda costco trader joes
  great value morton mccormick kikkoman knorr starbucks dunkin mcdonalds wendys subway kfc`;

/** They pick a kind of the food where USDA lists one, and may be let go where it does not. */
export const DESCRIBING = stemsOf([COLOURS, COOKING, KINDS, PLACES, MAKERS].join(" "));

/** Where USDA lacks the one typed, the food cooked another way is nearer than the raw one. */
export const METHODS = stemsOf(WAYS_TO_COOK);

/** After a food's name these may only give its class, shape or style: "chayote squash", "pumpkin puree". */
export const FORMS = stemsOf(`
  squash fruit melon nut berry herb grain fish seed spice crumb puree paste pulp flesh tail steak loin joint
  leg shank claw top tip heart ring strip bit ball bar round medallion escalope loaf shoot drink
  cap cheek breast thigh wing neck shoulder rump saddle belly rib chop knuckle tentacle bud husk
  blend medley compote piccata scallopini francese florentine provencal almondine amandine lyonnaise`);

/** These say nothing without the word before them: one powder is no stand-in for another. */
export const SHAPES = stemsOf("powder paste puree dough crumb extract mix tail ball bit");

/** What follows these goes with the food, and is not the food: "oatmeal with milk". */
export const JOINING = stemsOf("with w in on for from");
