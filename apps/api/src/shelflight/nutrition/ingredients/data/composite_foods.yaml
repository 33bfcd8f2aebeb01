# Foods whose usual recipe has an allergen, in the format of allergens.yaml. They count only where
# the label does not list their sub-ingredients. `trace_allergens` holds what only some recipes have.

- allergens: [gluten]
  terms: >-
    flour, bran, wholemeal, bread, breadcrumb, bread crumb, crumb, breading, breaded, breader,
    batter, battered, panko, rusk, crouton, tempura, roux, dough, sourdough, crust, pastry, filo,
    phyllo, bagel, baguette, brioche, bun, challah, chapati, ciabatta, croissant, crumpet, flatbread,
    focaccia, lavash, matzo, matzah, matzoh, muffin, naan, paratha, pita, pitta, pumpernickel, roti,
    tortilla, biscuit, biscotti, brownie, cake, cookie, cracker, crepe, donut, doughnut, gingerbread,
    graham, ladyfinger, pancake, pretzel, scone, shortbread, shortcake, streusel, stuffing, wafer,
    waffle, pizza, dumpling, gyoza, wonton, pierogi, pierogy, couscous, cous cous, pasta, noodle,
    egg noodle|pasta, bucatini, cannelloni, capellini, cavatappi, cavatelli, conchiglie, ditalini,
    farfalle, fettuccine, fettuccini, fideo, fregola, fusilli, gemelli, gnocchi, lasagna, lasagne,
    linguine, linguini, macaroni, manicotti, mostaccioli, orecchiette, orzo, pappardelle, penne,
    radiatore, ravioli, rigatoni, rotelle, rotini, spaetzle, spaghetti, tagliatelle, tortellini,
    tortelloni, tortiglioni, vermicelli, ziti, ramen, soba, somen, udon, lo|chow mein,
    vermicelli|ramen noodle, fusilli|penne|rotini|spaghetti|macaroni pasta
  substitutes: >-
    rice corn maize masa cornmeal cornflour cornstarch polenta buckwheat millet sorghum quinoa
    amaranth teff fonio jowar bajra ragi potato tapioca cassava manioc yuca yucca arrowroot sago yam
    taro konjac shirataki kelp plantain banana coconut almond cashew hazelnut chestnut pecan walnut
    nut peanut soy soya soybean edamame chickpea garbanzo gram besan dal dhal urad lentil pea bean
    fava faba mung lupin carob guar mesquite mustard seed flax flaxseed linseed chia hemp sesame
    sunflower pumpkin psyllium cauliflower squash zucchini beet beetroot citrus coffee algal apple root glass
  cancelling_claims: [gluten_free]
  is_composite: true
- allergens: [gluten]
  terms: >-
    soy|soya sauce, shoyu, teriyaki, hoisin, ponzu, gochujang, beer, ale, lager, stout, granola,
    muesli, tabbouleh
  cancelling_claims: [gluten_free]
  is_composite: true

- allergens: [dairy]
  terms: >-
    half and half, latte, alternative to cheese|cheddar|milk|yogurt|yoghurt|butter|cream, white chocolate, creamer, custard, cheesecake, butterscotch, toffee, fudge, ganache, eggnog,
    alfredo, bechamel, mornay, hollandaise, bearnaise, carbonara, tzatziki, raita, pesto,
    ranch|caesar dressing, brioche, croissant, shortbread, tiramisu, quiche,
    cheese|milk|yogurt|butter|cream alternative|substitute
  cancelling_claims: [dairy_free, vegan]
  is_composite: true
# US rules allow caseinate in a "non-dairy" creamer.
- allergens: [dairy]
  terms: non dairy creamer, nondairy creamer, coffee whitener
  is_composite: true

- allergens: [egg]
  terms: >-
    mayonnaise, mayo, aioli, remoulade, tartar|tartare sauce, ranch|caesar dressing, hollandaise,
    bearnaise, carbonara, meringue, macaron, macaroon, pavlova, custard, eggnog, omelet, omelette, frittata,
    quiche, souffle, brioche, challah, ladyfinger, tiramisu, nougat, royal icing,
    egg replacer|substitute|alternative
  cancelling_claims: [egg_free, vegan]
  is_composite: true

- allergens: [tree_nuts]
  terms: marzipan, frangipane, praline, nougat, pesto, amaretti, baklava, macaron, romesco, turron
  cancelling_claims: [nut_free]
  is_composite: true
- allergens: [peanuts]
  terms: satay
  cancelling_claims: [nut_free]
  is_composite: true

- allergens: [soy]
  terms: ponzu, gochujang, textured vegetable protein, liquid aminos
  cancelling_claims: [soy_free]
  is_composite: true

- allergens: [fish]
  terms: worcestershire, worcester sauce, caesar dressing, dashi
  cancelling_claims: [vegetarian, vegan]
  is_composite: true
- allergens: [fish, shellfish]
  terms: seafood
  is_composite: true

- allergens: [sesame]
  terms: >-
    hummus, houmous, hommus, humous, halva, halvah, zaatar, za atar, dukkah, furikake,
    baba ganoush|ghanoush|ghanouj
  is_composite: true

- trace_allergens: [soy]
  terms: lecithin, e 322, lecithin (? e 322
  substitutes: sunflower rapeseed rape canola seed egg oat soy soya soybean
  cancelling_claims: [soy_free]
  inherits_claims: true
  is_composite: true
- trace_allergens: [soy, gluten]
  terms: hydrolyzed|hydrolysed vegetable|plant protein
  substitutes: corn maize rapeseed pea rice soy soya soybean wheat
  is_composite: true
- trace_allergens: [dairy]
  terms: margarine, yogurt|yoghurt|kefir culture
  cancelling_claims: [dairy_free, vegan]
  inherits_claims: true
  is_composite: true
- trace_allergens: [soy]
  terms: margarine
  cancelling_claims: [soy_free]
  is_composite: true
