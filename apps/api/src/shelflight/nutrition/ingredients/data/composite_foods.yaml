# Foods whose usual recipe has an allergen, in the format of allergens.yaml. They count only where
# the label does not list their sub-ingredients.

- allergens: [gluten]
  terms: flour, bran, wholemeal
  # Oats have their own rule.
  substitutes: &gluten_free_bases >-
    rice corn maize masa cornmeal cornflour cornstarch polenta oat oatmeal buckwheat millet sorghum
    quinoa amaranth teff fonio jowar bajra ragi potato tapioca cassava manioc yuca yucca arrowroot
    sago yam taro konjac kelp plantain banana coconut almond cashew hazelnut chestnut pecan walnut
    nut peanut soy soya soybean edamame chickpea garbanzo gram besan dal dhal urad urid lentil pea
    bean fava faba mung lupin carob guar mesquite mustard seed flax flaxseed linseed chia hemp
    sesame sunflower pumpkin psyllium cauliflower squash zucchini beet beetroot citrus coffee algal
    apple root
  bases: *gluten_free_bases
  cancelling_claims: [gluten_free]
  is_composite: true
- allergens: [gluten]
  terms: crumb, dough, sourdough
  substitutes: rice corn maize masa oat buckwheat millet sorghum quinoa teff cassava chickpea
  bases: *gluten_free_bases
  cancelling_claims: [gluten_free]
  is_composite: true
- allergens: [gluten]
  terms: >-
    tortilla, couscous, cous cous, pasta, noodle, egg noodle|pasta, bucatini, campanelle, capellini,
    casarecce, cavatappi, cavatelli, conchiglie, ditalini, farfalle, fettuccine, fettuccini, fideo,
    fregola, fusilli, gemelli, linguine, linguini, macaroni, mostaccioli, orecchiette, orzo,
    paccheri, pappardelle, penne, radiatore, rigatoni, rotelle, rotini, spaghetti, spaghettini,
    strozzapreti, tagliatelle, tortiglioni, vermicelli, ziti, ramen, vermicelli|ramen noodle,
    fresh|fusilli|penne|rotini|spaghetti|macaroni pasta
  substitutes: >-
    rice corn maize cassava chickpea lentil mung edamame konjac shirataki kelp glass zucchini
  bases: *gluten_free_bases
  cancelling_claims: [gluten_free]
  is_composite: true
# A word before these names a flavor or a filling, not the flour: "potato bread", "sesame bagel".
- allergens: [gluten]
  terms: >-
    bread, breadcrumb, bread crumb, breading, breaded, breader, batter, battered, panko, rusk,
    crouton, tempura, roux, crust, pastry, filo, fillo, phyllo, toast, saltine, speculoos, strudel,
    churro, eclair, madeleine, burrito, calzone, empanada, potsticker, samosa, bagel, baguette,
    brioche, bun, challah, chapati, ciabatta, croissant, crostini, crumpet, flatbread, focaccia,
    grissini, lavash, matzo, matzah, matzoh, muffin, naan, panettone, paratha, pita, pitta,
    pumpernickel, roti, stollen, biscuit, biscotti, brownie, cake, cookie, cracker, crepe, donut,
    doughnut, gingerbread, graham, ladyfinger, pancake, pretzel, scone, shortbread, shortcake,
    streusel, stuffing, wafer, waffle, pizza, agnolotti, cannelloni, dumpling, gnocchi, gyoza,
    lasagna, lasagne, manicotti, pierogi, pierogies, ravioli, spaetzle, tortellini, tortelloni,
    wonton, soba, somen, udon, yakisoba, lo|chow mein, egg|spring roll, pie|tart shell,
    cake|pastry flour, everything bagel, yorkshire pudding, sponge finger|cake|piece, savoiardi,
    choux, profiterole
  bases: *gluten_free_bases
  cancelling_claims: [gluten_free]
  is_composite: true
- allergens: [gluten]
  terms: >-
    soy|soya sauce, shoyu, teriyaki, hoisin, ponzu, gochujang, beer, ale, lager, stout, granola,
    muesli, tabbouleh, tabouli, bechamel, mornay, veloute, doubanjiang, mentsuyu, unagi|eel sauce,
    kibbeh, gulab jamun, financier, black|white pudding, haggis, pilsner, kvass, guinness, marmite,
    vegemite, horlicks, ovaltine, malteser, oreo, biscoff, twix, kit kat, porter, ipa, jjajang,
    blini, bolillo, borek, boureka, lebkuchen, papdi, simit, stroopwafel, telera
  cancelling_claims: [gluten_free]
  is_composite: true

- allergens: [dairy]
  terms: >-
    half and half, latte, vegetable ghee, alternative to cheese|milk|yogurt|yoghurt|butter|cream,
    alternative to cheddar|mozzarella cheese?, white chocolate, creamer, custard, cheesecake,
    butterscotch, toffee, fudge, ganache, eggnog, alfredo, bechamel, mornay, hollandaise, bearnaise,
    carbonara, fondue, tzatziki, raita, pesto, ranch|caesar dressing, brioche, croissant,
    shortbread, tiramisu, quiche, dairy|cheese|milk|yogurt|butter|cream alternative|substitute,
    creme anglaise|brulee|caramel|patissiere, panna cotta, flan, lemon curd, yorkshire pudding,
    choux, profiterole, financier, korma, makhani, kulfi, barfi, burfi, gulab jamun, baileys,
    horlicks, ovaltine, malteser, reese piece|cup, twix, kit kat, cool whip
  cancelling_claims: [dairy_free, vegan]
  is_composite: true
# US rules allow caseinate in a "non-dairy" creamer.
- allergens: [dairy]
  terms: non dairy creamer, nondairy creamer, non dairy whipped topping, coffee whitener
  is_composite: true

- allergens: [egg]
  terms: >-
    mayonnaise, mayo, aioli, remoulade, tartar|tartare sauce, ranch|caesar dressing, hollandaise,
    bearnaise, carbonara, meringue, macaron, macaroon, pavlova, custard, eggnog, omelet, omelette,
    frittata, quiche, souffle, brioche, challah, ladyfinger, tiramisu, nougat, royal icing,
    egg replacer|substitute|alternative, egg roll, creme anglaise|brulee|caramel|patissiere, flan,
    lemon curd, zabaglione, sabayon, dacquoise, financier, yorkshire pudding, choux, profiterole,
    sponge finger|cake|piece, savoiardi, thousand island, salad cream, marie rose, gribiche,
    rouille, kugel
  cancelling_claims: [egg_free, vegan]
  is_composite: true

- allergens: [tree_nuts]
  terms: >-
    marzipan, frangipane, praline, nougat, pesto, amaretti, baklava, macaron, romesco, turron,
    dacquoise, financier, muhammara, orgeat, frangelico
  cancelling_claims: [nut_free]
  is_composite: true
- allergens: [peanuts]
  terms: satay, kung pao, gado gado, suya, reese piece|cup
  cancelling_claims: [nut_free]
  is_composite: true

- allergens: [soy]
  terms: >-
    ponzu, gochujang, ssamjang, doubanjiang, mentsuyu, kecap, ketjap, kung pao, unagi|eel sauce,
    black bean sauce, textured vegetable protein, liquid aminos, char siu, jjajang
  cancelling_claims: [soy_free]
  is_composite: true

- allergens: [fish]
  terms: >-
    worcestershire, worcester sauce, caesar dressing, dashi, ponzu, furikake, mentsuyu,
    unagi|eel sauce, nuoc cham, bagna cauda, tonnato, kedgeree, gentleman relish
  cancelling_claims: [vegetarian, vegan]
  is_composite: true
- allergens: [fish, shellfish]
  terms: seafood, imitation crab|lobster, crab stick, bouillabaisse, cioppino, frutti di mare
  is_composite: true
- allergens: [shellfish]
  terms: xo sauce, clamato, nam prik, shacha, shito
  cancelling_claims: [vegetarian, vegan]
  is_composite: true

- allergens: [sesame]
  terms: >-
    hummus, houmous, hommus, humous, halva, halvah, halawa, zaatar, za atar, dukkah, furikake,
    baba ganoush|ghanoush|ghanouj, shichimi, simit, goma dressing|sauce,
    everything bagel|seasoning
  is_composite: true
