# Ingredients that are an allergen or are made from one. `AllergenGroup` documents the fields and
# `parse_patterns` the syntax of `terms`. Case, accents, hyphens and plurals do not matter.
# The longest phrase wins, so a phrase with several allergens is in the group of each.
# A compound of known words ("wheatflour", "soymilk") needs no entry.

# Look-alikes: phrases that contain an allergen term but no allergen.
- terms: >-
    butter bean|lettuce|leaf|squash, butter nut squash, butter head lettuce, cream of tartar|tarter,
    cream of coconut|rice, cream soda|sherry, cream style sweet|golden|white? corn, milk thistle,
    buck wheat flour?, tree? nut ( coconut|shea ), tree? nut ( shea nut ), coco nut, nut meg,
    egg plant|fruit, tiger|shea|kola|cola|palm|corn|betel|fox|bread|sunflower nut, water chestnut,
    chestnut mushroom, oyster|lobster|abalone mushroom, crab apple, oyster plant,
    flour treatment|improver, dough conditioner|conditioning|improver|relaxer|strengthener,
    malt dextrin, root|ginger|birch beer, ginger ale, custard apple, bread fruit, spaghetti squash,
    scallop squash, salmon berry, water kefir, kefir water, kefir lime, caviar lentil,
    rice cake|cracker, king oyster, sea spaghetti, donut|doughnut peach, wafer thin, anti cake,
    pasta|pizza|spaghetti sauce, wholemeal basmati? rice, malt scotch? whisky|whiskey,
    romano pepper|bean, creamed coconut|corn|honey|tomato, pancake|waffle syrup, waffle cut|fry,
    confectioner corn flake

# Gluten
- allergens: [gluten]
  terms: >-
    wheat, wholewheat, barley, rye, spelt, triticale, kamut, khorasan, einkorn, emmer, farro, durum,
    freekeh, frikeh, bulgur, bulgar, bulghur, burghul, seitan, atta, maida, sooji, suji, triticum,
    hordeum, secale, tritordeum, gliadin, graham flour, brewer yeast, spent grain, malted milk,
    rava, dalia, maftoul, moghrabieh, ptitim, farfel, kataifi, kadayif, trahana, tarhana, poori,
    hardtack, zwieback, kunafa, shaoxing, tianmianjiang
- allergens: [gluten]
  terms: gluten, malt, malted extract|syrup|flour|grain|cereal|vinegar, semolina, farina
  substitutes: corn maize rice sorghum millet buckwheat tapioca potato
- allergens: [gluten]
  terms: oat, oaten, oatmeal, avena
  cancelling_claims: [gluten_free]
  inherits_claims: true
# Cereal grass has no gluten, but its harvest can include grains.
- trace_allergens: [gluten]
  terms: wheat|barley|oat grass
  cancelling_claims: [gluten_free]
# A precaution that does not name gluten.
- trace_allergens: [gluten]
  terms: >-
    not suitable|safe|recommended for people|those? with? coeliac|celiac,
    unsuitable for people|those? with? coeliac|celiac

# Dairy
- allergens: [dairy]
  terms: >-
    dairy, whey, casein, caseinate, lactose, lactalbumin, lactoglobulin, lactoferrin,
    lactoperoxidase, lactoserum, lactulose, colostrum, milkfat, butterfat, buttermilk, butter milk,
    milk chocolate|fat|protein, malted milk, galactooligosaccharide, galacto oligosaccharide,
    recaldent, khoa, khoya, malai, dahi, cocoa|cacao|peanut butter milk, mawa, chhena, kashk,
    schmand, trahana, tarhana, nfdm, wpc, simplesse, velveeta, chaas, formaggi, rabri, shrikhand
- allergens: [dairy]
  terms: milk, milk yogurt|yoghurt|kefir|creamer
  substitutes: >-
    coconut almond cashew macadamia hazelnut walnut pistachio pecan peanut nut soy soya soybean oat
    rice hemp flax flaxseed pea quinoa sesame potato plant
  cancelling_claims: [dairy_free, vegan]
- allergens: [dairy]
  terms: butter
  substitutes: >-
    cocoa cacao coco shea illipe kokum sal mango cupuacu coconut peanut almond cashew hazelnut pecan
    walnut pistachio macadamia nut seed kernel sun sunflower sesame tahini hemp pumpkin soy soya
    apple
  cancelling_claims: [dairy_free, vegan]
- allergens: [dairy]
  terms: cream, creme fraiche, crema
  substitutes: coconut cashew soy soya oat balsamic
  cancelling_claims: [dairy_free, vegan]
- allergens: [dairy]
  terms: cheese, cream cheese, sour cream, curd, yogurt, yoghurt, yogourt, kefir
  substitutes: soy soya soybean cashew
  cancelling_claims: [dairy_free, vegan]
- allergens: [dairy]
  terms: >-
    ghee, cheesy, buttered, buttercream, ice cream, gelato, milkshake, lassi, ayran, skyr, quark,
    labneh, labne, smetana, dulce de leche, cajeta, fromage, queso, quesillo, requeson, asadero,
    asiago, appenzeller, beaufort, bocconcini, boursin, brie, bryndza, burrata, caciocavallo,
    caerphilly, cambozola, camembert, cantal, cheddar, chevre, ciliegine, colby, comte, cotija,
    edam, emmental, emmenthal, emmentaler, epoisses, feta, fontal, fontina, gjetost,
    double gloucester, gorgonzola, gouda, grana, padano, graviera, gruyere, halloumi, havarti,
    idiazabal, jarlsberg, kashkaval, kasseri, kefalotyri, leerdammer, red leicester, limburger,
    maasdam, maasdamer, manchego, manouri, mascarpone, mimolette, mizithra, monterey|pepper jack,
    montasio, morbier, mozzarella, muenster, munster, neufchatel, paneer, parmesan, parmigiano,
    reggiano, reggianito, pecorino, provolone, raclette, reblochon, regato, ricotta, robiola,
    romano, roquefort, scamorza, stilton, stracchino, stracciatella, taleggio, tilsit, twarog,
    brunost, brillat savarin, butterkase, coulommiers, cuajada, kajmak, kaymak, mozz, ovoline,
    piave, tomme, tvorog, vacherin, wensleydale, anthotyros
  cancelling_claims: [dairy_free, vegan]

# Peanuts
- allergens: [peanuts]
  terms: peanut, groundnut, ground|monkey|beer nut, arachis, goober, mandelona, peanut butter milk

# Tree nuts. Coconut and shea are not tree nuts (FDA guidance, January 2025).
- allergens: [tree_nuts]
  terms: >-
    nut, ground nut, nutmeat, almond, cashew, chestnut, cobnut, filbert, hazelnut, macadamia, pecan,
    pistachio, walnut, pignoli, pignolia, pinon, marcona, gianduja, gianduia, nutella, chironji,
    kaju, badam, pista, nocciola, marron glace, candlenut, whole|chopped|chocolate brazil,
    pine kernel, pine seed, prunus dulcis|amygdalus, anacardium, corylus, juglans,
    tree|brazil|pine|pili|hickory|beech|ginkgo|cedar|baru|hazel nut,
    almond|cashew|filbert|macadamia|pecan|pistachio|pignoli|pinon nut,
    almond|cashew|hazelnut|macadamia|pecan|pistachio|walnut ( nut )
# Nuts of no stated kind can include peanuts.
- trace_allergens: [peanuts]
  terms: nut
  substitutes: almond brazil cashew filbert hazelnut macadamia pecan pine pistachio walnut
  is_composite: true

# Soy
- allergens: [soy]
  terms: >-
    soy, soya, soybean, soy|soya sauce|nut, shoyu, tamari, teriyaki, hoisin, edamame, mukimame,
    tofu, bean curd, natto, okara, yuba, kinako, doenjang, douchi, glycine max, tvp, e 426,
    aburaage, chunjang
- allergens: [soy]
  terms: miso, tempeh
  substitutes: chickpea
  cancelling_claims: [soy_free]

# Egg
- allergens: [egg]
  terms: >-
    egg, yolk, albumen, albumin, ovalbumin, ovomucoid, ovomucin, ovoglobulin, ovotransferrin,
    ovovitellin, vitellin, livetin, lysozyme, e 1105, egg noodle|pasta, albuminate, simplesse

# Fish
- allergens: [fish]
  terms: >-
    fish, ahi, albacore, amberjack, anchovy, arctic char, barracuda, barramundi, basa, bass,
    bluefin, bonito, branzino, bream, brisling, capelin, carp, catfish, caviar, cobia, cod, coho,
    coley, corvina, croaker, dace, dorade, john dory, eel, escolar, flounder, gravlax, grouper,
    gurnard, haddock, hake, halibut, hamachi, herring, hilsa, hoki, ikura, isinglass, katsuobushi,
    kipper, lingcod, lox, mackerel, mahi, marlin, masago, menhaden, milkfish, milk|butter fish,
    butterfish, monkfish, mullet, nam pla, nuoc mam, pangasius, perch, pike, pilchard, plaice,
    pollack, pollock, pomfret, pompano, porgy, roe, rohu, roughy, saithe, salmon, sardine, saury,
    scad, scrod, seabass, shad, shark, sild, skate, skipjack, smelt, snapper, sockeye, sole, sprat,
    steelhead, sturgeon, surimi, krab, swai, swordfish, tarama, taramasalata, tilapia, tobiko,
    tongol, trout, tuna, turbot, unagi, wahoo, walleye, whitebait, whiting, yellowfin, yellowtail,
    zander, bluegill, cusk, opah, rollmop, threadfin, warehou, bagoong, bacalao, bottarga, garum,
    clupea, engraulis, gadus, katsuwonus, merluccius, oncorhynchus, salmo, sardina, scomber,
    theragra, thunnus, bloater, brill, finnan, huss, megrim, pouting, tarpon,
    bombay duck, boquerones, colatura, ikan, kamaboko, kanikama, mentaiko, prahok,
    marine collagen|oil, aekjeot, chikuwa, gefilte, narutomaki, niboshi

# Shellfish: crustaceans and molluscs
- allergens: [shellfish]
  terms: >-
    shellfish, shell|cray|craw|cuttle fish, crustacean, crustacea, crab, crawdad, crawfish,
    crayfish, krill, langostino, langoustine, lobster, prawn, scampi, shrimp, bagoong, belacan,
    terasi, mollusc, mollusk, abalone, calamari, clam, cockle, conch, cuttlefish, escargot, geoduck,
    limpet, mussel, octopus, oyster, periwinkle, quahog, scallop, scungilli, snail, squid, whelk,
    winkle, imitation crab|lobster, crab stick, chitosan, litopenaeus, mytilus, nephrops, pandalus,
    penaeus, ebi, gamba, moule, pulpo, vongole, saeujeot

# Sesame
- allergens: [sesame]
  terms: >-
    sesame, sesamum, sesamol, tahini, tahina, tehina, gingelly, benne, benniseed, simsim,
    til seed|oil, gomasio, gomashio
