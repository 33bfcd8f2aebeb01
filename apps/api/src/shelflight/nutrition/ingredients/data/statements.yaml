# The wording of statements and claims. `parse_patterns` documents the syntax of phrase lists.

# Phrases that start a statement. The longest phrase wins.
markers:
  # Allergens in the rest of the clause are traces.
  precaution: >-
    may|might|can|could also|occasionally|still? contain|include :?, may have come?,
    contain? trace of|amount|:|(, possible trace, facility, factory, premises, machinery, equipment,
    in|on|at a|an|the same|shared? environment|plant|bakery|kitchen|site|line|area|building,
    same|shared line, handle, handling, cross contact|contamination, contact with,
    not be? suitable|recommended|safe, unsuitable, cannot|not|t|no guarantee, unable to guarantee
  # The allergens that follow are contained, also after a precaution.
  declaration: "contain :?, allergen|allergy advice|information|statement|warning? :"
  # Ingredients follow, also after a precaution.
  ingredient_list: >-
    ingredient :, may also? contain :? one|1|some|any|less|%, oil|shortening|fat ,? ( may contain
  # Negates a list of terms: "free from gluten, milk and egg".
  list_negation: >-
    free from|of :?, contain no :?, not|t contain|use|process|handle :?, made without :?,
    suitable|safe for people|those|anyone|individual with,
    suitable|safe for people|those allergic to
  # Negates one term, or terms joined by "or": "no nitrates or nitrites".
  prefix_negation: no, non, without, zero, not derived|made? from, not made with
  # Negates the preceding term.
  suffix_negation: free
  # Phrases that contain a marker but start no statement.
  ignored: >-
    free range|run|roaming|flow|flowing|running|fatty|amino, trace of lime|calcium,
    that|which also? contain, free : no,
    no gluten|wheat|dairy|milk|egg|peanut|nut|soy|soya|fish|shellfish|sesame : yes

claims:
  gluten_free: >-
    gf, certified? gluten|grain free, free from|of gluten, no gluten, gluten and wheat|dairy free
  dairy_free: dairy|milk free, non dairy, nondairy, dairy and gluten|soy|egg free
  egg_free: egg free, eggless
  nut_free: nut free
  soy_free: soy|soya free
  vegan: vegan, plant based
  vegetarian: vegetarian, meatless, meat free
  organic: organic
# Phrases that contain a claim but do not make it for the whole food.
ignored_claims: >-
  non vegan|vegetarian|organic, with|contain|from %? certified? organic,
  vegetarian grain? fed|feed|diet|raised,
  gluten|grain|dairy|milk|egg|nut|soy|soya free range|run|flow|flowing|from|of,
  gluten|grain|dairy|milk|egg|nut|soy|soya free : no

# The words of a list of allergens, as in "may contain other tree nuts, milk and mustard".
allergen_list_words: >-
  , / and or of other also including which that trace amount gluten cereal containing wheat barley
  rye oat spelt kamut dairy milk lactose egg peanut tree nut almond brazil cashew chestnut filbert
  hazelnut macadamia pecan pine pistachio walnut coconut soy soya soybean fish anchovy shellfish
  crustacean mollusc mollusk shrimp crab lobster sesame seed celery mustard lupin sulphite sulfite
  sulphur sulfur dioxide corn product ingredient derivative allergen allergy process use pack

# What a negated list can name besides the terms of the allergen, additive and diet tables.
negatable_terms: >-
  color, colour, coloring, colouring, dye, flavor, flavour, flavoring, flavouring, preservative,
  sweetener, additive, ingredient, filler, gmo, hormone, antibiotic, corn, yeast, grain, celery,
  mustard, lupin, coconut, trans fat, palm oil, sesame seed, animal|dairy|milk product|ingredient
# Words between a negation and its term: "no added MSG".
negation_modifiers: a an any added artificial synthetic other
# Words that void a negation or a claim in the same item: "cannot guarantee nut free". "t" is the
# end of "can't" and "isn't".
inverting_words: not cannot t unable guarantee almost nearly virtually
# After a gluten-free source, these show that it does not replace flour: "corn syrup",
# "corn and/or soybean oil".
non_base_words: syrup oil lecithin sugar vinegar sauce flavor flavour and or /
# After a gluten-free source, these show that it does: "rice flour".
base_words: flour meal masa noodle pasta tortilla
# An item that has only these words is not a sub-ingredient: "mayonnaise (pasteurised, 20%)".
descriptive_words: >-
  % and organic natural naturally brewed fermented pasteurised pasteurized fresh frozen dried
  dehydrated powdered cooked baked roasted toasted salted unsalted sweetened unsweetened enriched
  light dark low reduced full fat sodium homemade traditional style

# No food consists mainly of these, so a list that starts with one has lost its beginning.
minor_ingredient_words: >-
  acidity antioxidant color colour emulsifier preservative stabiliser stabilizer thickener niacin
  riboflavin thiamin thiamine titanium
# A list that ends with one of these has lost its end.
continuation_words: also and contain containing following including may of or other than with
