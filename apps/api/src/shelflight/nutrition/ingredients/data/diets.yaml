# Terms that rule out a diet. `DietGroup` documents the fields and `parse_patterns` the syntax of
# `terms`. Dairy, egg, fish and shellfish come from the allergen tables, and the questionable
# additives from theirs. Whatever is not vegetarian is not vegan.

# Look-alikes
- terms: >-
    coconut|nut|walnut|pecan|fruit|crab|clam|lobster meat, kidney bean, red|white kidney,
    lamb lettuce, beef|steak tomato, beef steak tomato, hen of the wood, turkey tail|fig|berry,
    pigeon pea, blood orange, chicken|hen|duck|quail|goose egg, honey dew|bush|crisp,
    steak|poultry|hamburger seasoning|spice|sauce|bun, product|produce of turkey,
    grown|made|packed|produced in turkey, vegetable suet|lard, soy|soya chorizo|meat|sausage,
    hot dog bun|roll

# Meat and slaughter products
- conflicting_diets: [vegetarian]
  terms: >-
    meat, beef, veal, pork, lamb, mutton, goat meat, venison, bison, elk, boar, rabbit, ox, oxtail,
    hog, pig, swine, porcine, bovine, calf, deer, kangaroo, alligator, frog, wagyu, angus, poultry,
    chicken, hen, turkey, duck, duckling, goose, quail, pheasant, partridge, pigeon, ostrich, fowl,
    bacon, ham, gammon, lardon, pancetta, guanciale, prosciutto, jamon, speck, coppa, capicola,
    capocollo, bresaola, pastrami, salami, salame, soppressata, sopressata, pepperoni, chorizo,
    nduja, mortadella, bologna, kielbasa, andouille, bratwurst, liverwurst, braunschweiger,
    knockwurst, wurst, barbacoa, landjaeger, linguica, longaniza, boudin, souse, brat, frank,
    sausage, frankfurter, wiener, hot dog, hamburger, meatball, meatloaf, biltong, chicharron,
    chicharrones, carne, carnitas, pollo, steak, brisket, sirloin, ribeye, tenderloin, loin,
    sparerib, spare|back|short rib, liver, kidney, tripe, gizzard, giblet, offal, foie gras, haggis,
    scrapple, black pudding, blood, bone, crackling, lard, tallow, suet, dripping, schmaltz,
    animal fat|shortening|protein|rennet, gelatin, gelatine, collagen, aspic, natural|sheep casing,
    intestine, pepsin, chondroitin, cricket, mealworm, grasshopper, insect, sea urchin|cucumber,
    e 441|542, not suitable for a? vegetarian, unsuitable for vegetarian,
    not suitable for vegan and|or vegetarian
  substitutes: veggie tempeh tofu
  cancelling_claims: [vegetarian, vegan]

# Other animal products
- conflicting_diets: [vegan]
  terms: >-
    honey, honeycomb, beeswax, bee, royal jelly, propolis, lanolin, e 901|913,
    not suitable for a? vegan, unsuitable for vegan
  cancelling_claims: [vegan]
# An insect resin, which only some vegetarian certifiers accept.
- conflicting_diets: [vegan]
  uncertain_diets: [vegetarian]
  terms: >-
    shellac, lac resin, confectioner|confectionery|confectionary|resinous|pharmaceutical glaze,
    e 904

# Made from animals, plants or microbes
- uncertain_diets: [vegetarian, vegan]
  terms: >-
    rennet, enzyme, lipase, monoglyceride, diglyceride, mono and? diglyceride, glyceride, glycerin,
    glycerine, glycerol, stearic acid, stearate, monostearate, tristearate, stearoyl, datem,
    inosinate, ribonucleotide, glucosamine, chymosin, e 422|470|471|472|481|482|570|631|635
  substitutes: vegetable plant microbial fungal palm soy
  cancelling_claims: [vegetarian, vegan]
# The protected recipes of these cheeses require animal rennet, which labels need not list.
- uncertain_diets: [vegetarian]
  terms: parmesan, parmigiano, grana padano, pecorino, gorgonzola, gruyere, roquefort, comte
  cancelling_claims: [vegetarian, vegan]
# Usually or often from animals, unless the label names the source or the sub-ingredients.
- uncertain_diets: [vegetarian, vegan]
  terms: broth, stock, bouillon, consomme, gravy, shortening, casing
  substitutes: >-
    vegetable veggie mushroom carrot onion celery tomato miso kombu palm soybean canola cottonseed
    coconut sunflower alginate cellulose
  cancelling_claims: [vegetarian, vegan]
  is_composite: true
- uncertain_diets: [vegetarian, vegan]
  terms: marshmallow, gummy, gummi, mincemeat, burger, jerky, pate, breast, thigh, wing
  cancelling_claims: [vegetarian, vegan]
  is_composite: true
# The label of a meat can list only what is added to it: "cured with water, salt".
- uncertain_diets: [vegetarian, vegan]
  terms: cured|marinated|basted|injected|tenderized|rubbed with|by, % of? a? solution
# From wool grease, feathers or milk, or from plants and microbes.
- uncertain_diets: [vegan]
  terms: d 3, vitamin d, vitamin a and d, cholecalciferol, cysteine, e 920
  cancelling_claims: [vegan]
- terms: vitamin d 2, vitamin a and d 2
- uncertain_diets: [vegan]
  terms: icing, frosting, sprinkle, biscuit
  cancelling_claims: [vegan]
  is_composite: true

# Artificial colors, flavors, sweeteners and preservatives
- conflicting_diets: [natural]
  terms: >-
    artificial, artificially, synthetic, imitation vanilla|flavor, nature identical, vanillin,
    ethylvanillin, ethyl maltol, fd and? c, certified color,
    caramel color|colour|coloring|colouring, color|colour (|: plain? caramel,
    caramel ( for? color|colour, ammonia|sulphite|sulfite caramel, patent blue, brilliant black,
    sorbate, sorbic acid, propionate, propionic acid, edta, paraben, methylparaben, diacetate,
    erythorbate, erythorbic acid, ethoxyquin, natamycin, nisin, dimethyl dicarbonate,
    hydrogenated starch, polyglycitol, neohesperidin,
    e 123|131|142|150|151|155|200|202|203|214|218|234|235|242|262|280|281|282|315|316|385|959
# A color of unstated source.
- conflicting_diets: [natural]
  terms: color|coloring added, added color|coloring
  substitutes: natural annatto beet carotene carrot fruit juice paprika spirulina turmeric vegetable
  is_composite: true
