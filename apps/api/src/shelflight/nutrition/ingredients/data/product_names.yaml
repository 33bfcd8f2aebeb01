# How a product's name is compared with its ingredient list.

# Phrases of names that contain a term but do not say that the product contains that food.
# `parse_patterns` documents the syntax.
ignored_terms: >-
  bread and|n butter, cream ale, head cheese, add|into milk|egg|butter|meat|chicken,
  almond|cashew|coconut|oat|rice|soy creamer|yogurt|yoghurt|latte, almond|coconut|oat cheese,
  cookie|fruit|fig|pear|peach|cherry|maple|plant|granola butter, butter blend|green|salad,
  lime|orange|fruit curd, golden|tiger milk, circus peanut, grape nut, ginger nut, p nut,
  nut and|n honey, wild oat, cape cod, oyster cracker, soup and oyster, plant egg,
  easter|jelly|bird|chocolate|candy|marshmallow|gum|gummy|gummi|speckled|mini|creme|surprise egg,
  egg candy|hunt|dye, fish taco sauce|seasoning,
  swedish|gummy|gummi|candy|jelly|ju|juju|sour|gold|phish fish|shark|lobster,
  fish|shark candy|gummy|gummi, gummy|gummi|chocolate|candy frog|pig|rabbit|duck|octopus,
  seafood mix|medley|blend|cocktail|sauce,
  fish|seafood|salmon|shrimp|crab|crawfish seasoning|rub|marinade|boil|fry|batter|breading|breader,
  chicken|turkey|beef|steak|pork|meat|meatloaf|ham seasoning|rub|marinade|glaze|brine|tenderizer

# Directly after a term, these make it an imitation: "cheddar style".
imitation_words: style alternative substitute replacer shaped shape
# These can follow the head noun of a name: "brownie mix, 18 oz".
form_words: mix bite mini slice piece stick shell oz ounce lb g kg ct count pack pk bag box
# A composite food named after one of these is its flavor: "creamer, sugar cookie".
flavored_foods: >-
  bar butter candy coffee cream creamer dessert dip drink frosting gelato gum icing milk popcorn
  powder protein pudding sauce seasoning shake smoothie soda spread syrup taffy tea water yogurt

# Words of an ingredient list that can account for a food in the name.
flavoring_words: flavor flavoring flavour flavouring
