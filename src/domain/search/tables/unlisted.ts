/** Real foods with nothing like them in USDA's lists. They are never respelled or cut to another food. */
export const UNLISTED_FOODS = `
salt substitute, lite salt, light salt, lo salt, losalt, nu salt, nusalt, nosalt, half salt, potassium salt
potassium chloride, salt alternative, salt replacement, fake salt, low_sodium salt, mrs dash, msg
garlic salt, onion salt, celery salt, seasoned salt, seasoning salt, old bay
nepro, suplena, novasource, renalcal, renastart, renastep, renilon, liquacel, prostat, pro stat, fortisip, fresubin
mirin, dashi, bonito, ponzu, yuzu, galangal, shrimp paste, curry paste, curry leaf, lime leaf, banana leaf, pandan
juniper, sumac, zaatar, asafoetida, nigella, amchur, five spice, sichuan pepper, sichuan peppercorn, szechuan peppercorn
vanilla pod, vanilla bean, vanilla seed, vanilla paste, almond extract, almond essence, peppermint extract, lemon extract
rose water, rosewater, orange blossom water, orange flower water, elderflower, lavender, lovage, samphire, shiso
food coloring, food colouring, xanthan, citric acid, liquid smoke, angostura, bouquet garni, herbes de provence
duck fat, truffle oil, black truffle, white truffle, haggis, kangaroo, quorn, mochi, kava, perry
jaffa cake, fish pie, scotch egg, ploughmans, mint sauce
`;
