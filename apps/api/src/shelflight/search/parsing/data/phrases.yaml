# The phrases that the query parser recognizes. The longest phrase wins.
# Words are lowercase without apostrophes, "a|b" is either word, and plurals follow automatically.
# In a query, a hyphen is a space, "&" and "+" are "and", and "/" is "or".

# Phrases that are filters on their own.
filter_phrases:
  - {filters: {exclude: [gluten]}, patterns: [gf, celiac|coeliac, celiac|coeliac disease]}
  - {filters: {exclude: [dairy]}, patterns: [df]}
  - {filters: {exclude: [egg]}, patterns: [egg less]}
  - {filters: {diet: [organic]}, patterns: [organic, usda|certified organic]}
  - {filters: {diet: [natural]}, patterns: [natural, all natural, nothing artificial]}
  - {filters: {diet: [vegetarian]}, patterns: [vegetarian]}
  - {filters: {diet: [vegan]}, patterns: [vegan, plant based, plantbased]}
  - {filters: {tags: [heart_healthy]}, patterns: [heart healthy|health|friendly, healthy heart]}
  - filters: {tags: [digestive_healthy]}
    patterns:
      - digestive|gut healthy|health|friendly
      - high|hi fiber|fibre
      - high|rich in fiber|fibre
      - fiber|fibre rich
  - filters: {tags: [high_protein]}
    patterns: [high|hi protein, high|rich in protein, protein rich]
  - {filters: {tags: [electrolyte]}, patterns: [electrolyte]}
  - {filters: {sodium_max: 120}, patterns: [low|lo sodium|salt, low in sodium|salt]}
  - {filters: {omit: [salt]}, patterns: [no|without added salt, no salt added]}
  - {filters: {sugar_max: 5}, patterns: [low|lo sugar, low in sugar]}
  - filters: {sugar_max: 5, sodium_max: 120}
    patterns: [low sugar and|or sodium|salt, low sodium|salt and|or sugar]

# Words that belong to the filter phrase before them: "vegan diet", "nut allergy safe".
filter_endings: diet|safe

# Phrases that are filters when they are negated: "no X", "X free". A single word is also
# recognized in the forms "Xfree", "Xless" and "nonX". Any other negated word becomes `omit`.
subjects:
  - {filters: {exclude: [gluten]}, patterns: [gluten, wheat]}
  - filters: {exclude: [dairy]}
    patterns: [dairy|milk|lactose|casein|whey, cow milk, milk protein, cow milk protein]
  - {filters: {exclude: [peanuts]}, patterns: [peanut|groundnut, peanut butter|oil]}
  - filters: {exclude: [tree_nuts]}
    patterns:
      - tree|pine|brazil|macadamia nut
      - treenut|almond|cashew|walnut|pecan|hazelnut|pistachio|macadamia
  - {filters: {exclude: [peanuts, tree_nuts]}, patterns: [nut]}
  - {filters: {exclude: [soy]}, patterns: [soy|soya|soybean, soy|soya|soybean lecithin|oil]}
  - {filters: {exclude: [egg]}, patterns: [egg, egg white|yolk]}
  - {filters: {exclude: [fish]}, patterns: [fish]}
  - filters: {exclude: [shellfish]}
    patterns: [shellfish, shell fish, crustacean, mollusk|mollusc, shrimp|prawn|crab|lobster]
  - {filters: {exclude: [fish, shellfish]}, patterns: [seafood, sea food]}
  - {filters: {exclude: [sesame]}, patterns: [sesame, sesame seed|oil]}
  - filters: {exclude: [gluten, dairy, peanuts, tree_nuts, soy, egg, fish, shellfish, sesame]}
    patterns: [allergen]
  - {filters: {sugar_max: 0.5}, patterns: [sugar]}
  - {filters: {sodium_max: 120, omit: [salt]}, patterns: [salt]}
  - {filters: {sodium_max: 5}, patterns: [sodium]}
  - {filters: {diet: [vegetarian]}, patterns: [meat]}
  - {filters: {diet: [vegan]}, patterns: [animal product|ingredient]}
  - filters: {diet: [natural]}
    patterns:
      - preservative|dye
      - food dye|coloring
      - artificial color|coloring|dye|flavor|sweetener|preservative|ingredient

negations:
  # These negate any word.
  prefixes:
    - no|without|avoid|avoiding|excluding|except|minus|sans
    - no|without added|any|the
    - no|without trace of
    - contain|containing|has no
    - w or o|out
    - not|doesnt|dont contain|containing|have
    - does|do not contain|have
    - cant|cannot eat|have
    - allergic|allergy|intolerant|intolerance|sensitive to
  suffixes: [free, allergy|allergic|intolerant|intolerance|sensitive|sensitivity]
  # A suffix in "gluten free from Aldi", and a prefix in "bread free from gluten".
  infixes: [free from|of]
  # These negate only subjects, so "non stick" and "zero cherry" stay keywords.
  subject_prefixes: [non, not, zero, "0", 0 g]
  subject_suffixes: [safe]

# Keywords of several words. They are negated as a whole, and keep their stop words.
compound_words:
  - baby|angel food
  - palm|canola|vegetable|seed|sunflower|coconut|olive|hydrogenated oil
  - high fructose corn syrup
  - corn syrup|starch
  - red 3|40
  - yellow 5|6
  - blue 1|2
  - xanthan|guar|cellulose gum
  - citric|folic acid
  - natural|caramel flavor|color
  - monk fruit
  - monosodium glutamate
  - sodium nitrite|nitrate|benzoate
  - sugar alcohol
  - titanium dioxide

# Everyday names, and the words that labels use instead.
synonyms:
  breakfast cereal: cereal
  salad dressing: dressing
  tuna fish: tuna
  soda pop: soda
  soft drink: soda
  spaghetti noodle: spaghetti
  pb: peanut butter
  oj: orange juice
  evoo: extra virgin olive oil

# Wording that stays a keyword although it resembles a filter. A product matches if it has any
# phrase of the same line. In a query, a phrase that is also under filter_phrases is a filter.
claims:
  - [no|without|zero added sugar, no|zero sugar added, unsweetened]
  - [unsalted, no added salt, no salt added]
  - [fat free, no|non|zero fat, nonfat, skim]
  - [caffeine free, no|without|zero caffeine, decaf, decaffeinated]
  - [cholesterol free, no|zero cholesterol]
  - [calorie free, no|zero calorie]
  - [carb free, no|zero carb, no|zero net carb]
  - [alcohol free, non alcoholic, no alcohol]
  - [antibiotic free, no|without antibiotic]
  - [hormone free, no|without hormone, no added hormone]
  - [gmo free, no|non gmo]
  - [grain free, no grain]
  - [pulp free, no|without pulp]
  - [free range]
  - [cage free]
  - [guilt free]
  - [no bake]
  - [no boil]
  - [no stir]
  - [no stick]
  - [no yolk]
  - [healthy choice]

# With one of `foods`, "lactose free" asks for dairy with this claim instead of excluding dairy.
lactose_free:
  claim: [lactose free, lactaid, lactase]
  foods: [milk, yogurt, kefir, cheese, cheddar, cream, creamer, butter, half, nog]

# Subjects that name the food asked for when nothing else does: "eggs soy free", "non dairy milk".
# Only the exact word counts, since "egg dairy free" lists two allergens.
food_words:
  [milk, fish, seafood, shrimp, crab, eggs, nuts, peanuts, almonds, cashews, walnuts, pecans,
   pistachios]

# Foods whose first word does not continue a list of allergens: "no gluten soy sauce".
compound_foods:
  - soy sauce|milk|yogurt|protein
  - peanut|nut|almond|cashew butter|milk|flour|yogurt|sauce|oil
  - egg noodle|roll|white|salad|nog
  - fish stick|sauce|fillet
  - crab cake
  - milk chocolate
  - sesame oil

conjunctions: [and, or, nor, n]

stop_words:
  - a|an|the|of|for|with|in|on|to|by|from|that|is|are|any|some|but|i|im|me|my|it|them|have|has|w
  - for kid|child|children|school
  - food|product|item|option|thing|stuff|people|someone
  - healthy|friendly|suitable|certified|only|please

# Product names rarely state these, so a product in the food's own category need not have them.
packaging_words: [canned, tinned, jarred, bottled, boxed, frozen, fresh, refrigerated]

# Words that are one or two edits from a filter word, but are not misspellings of it.
look_alikes:
  [daily, daisy, mild, mill, soda, soba, sofa, sour, net, what, white, fresh, fried, fries, nature,
   vega, vegas, heat, hearty, hearth, lactase, lactone]
