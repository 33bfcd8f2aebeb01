# Words that are distinctive enough to count inside an unknown word ("skimmdmilkpowdr"), split by a
# line break ("al- monds") or with a wrong first letter.
stems: >-
  wheat barley gluten semolina milk whey cheese casein lactose yogurt peanut almond cashew hazelnut
  pecan pistachio walnut macadamia soy soybean fish anchovy shrimp sesame

# An unknown word within one edit of a term word stands for that term. This applies to all term
# words of eight letters or more, and to these.
corrected_short_terms: >-
  wheat barley gluten durum flour oatmeal milk butter cream cheese cheddar casein lactose yogurt
  yoghurt ricotta peanut almond cashew pecan walnut soybean albumen anchovy salmon sardine haddock
  pollock shrimp prawn lobster oyster mussel scallop sesame tahini cocoa cacao coconut chicken
  turkey sausage gelatin honey rennet enzyme nitrite sulfite sorbate yellow mollusc mollusk

# Frequent typing and scanning errors in words that are too short for correction by edit distance.
misspellings:
  milk: mik mlk mlik mikl milc ilk
  dairy: diary
  wheat: weat whet whea
  whey: whay wey
  soy: sova saya soi
  egg: eeg egs eggg
  oat: qats
  corn: com
  cornflour: comflour
  cornmeal: commeal
  cocoa: ocoa coca
  flour: flou

# Scanning errors that give another English word, so that only the next or previous word shows them.
misspelled_terms:
  - allergens: [dairy]
    terms: >-
      whole|skim|skimmed|nonfat|dried|pasteurized|pasteurised|cow mill|mil,
      mill powder|chocolate|protein|fat|solid, mill )
  - allergens: [gluten]
    terms: heat|what starch|protein|bran|germ, cat flake|bran
  - allergens: [soy]
    terms: say protein|lecithin|sauce|bean

# Words after an allergen term that belong to its highlighted phrase: "soy lecithin".
mention_suffixes: >-
  flour starch bran germ gluten malt semolina flake fiber fibre meal grain protein isolate
  concentrate extract syrup vinegar powder solid fat oil butter milk cream cheese yogurt lecithin
  sauce paste bean seed nut kernel white yolk meat fillet stock broth
