# Questionable additives other than sweeteners. `parse_patterns` documents the syntax of `terms`.
# `concern` is shown to shoppers: one line that says who found what. An artificial color, sweetener
# or preservative conflicts with the natural tag. A term that is a number is an E-number.

# Colors
- code: E102
  name: Yellow 5
  concern: A 2007 UK study linked mixes of dyes that included it to hyperactivity in some children.
  conflicting_diets: [natural]
  terms: >-
    102, tartrazine, yellow lake|dye|color? no|number? 5, yellow lake? no? 5 lake? and|,|/ no? 6,
    yellow lake? no? 6 lake? and|,|/ no? 5
- code: E104
  name: Quinoline yellow
  concern: A 2007 UK study linked mixes of dyes that included it to hyperactivity in some children.
  conflicting_diets: [natural]
  terms: 104, quinoline yellow
- code: E110
  name: Yellow 6
  concern: A 2007 UK study linked mixes of dyes that included it to hyperactivity in some children.
  conflicting_diets: [natural]
  terms: >-
    110, sunset yellow, yellow lake|dye|color? no|number? 6, yellow lake? no? 6 lake? and|,|/ no? 5,
    yellow lake? no? 5 lake? and|,|/ no? 6
- code: E120
  name: Carmine
  concern: Made from insects; the FDA requires it to be named because of allergic reactions.
  conflicting_diets: [vegetarian]
  terms: 120, carmine, cochineal, carminic acid, natural red no? 4
- code: E122
  name: Carmoisine
  concern: A 2007 UK study linked mixes of dyes that included it to hyperactivity in some children.
  conflicting_diets: [natural]
  terms: 122, carmoisine, azorubine
- code: E124
  name: Ponceau 4R
  concern: A 2007 UK study linked mixes of dyes that included it to hyperactivity in some children.
  conflicting_diets: [natural]
  terms: 124, ponceau, cochineal red a
- code: E127
  name: Red 3
  concern: The FDA revoked it in 2025 over cancer in rats, by a mechanism it says humans lack.
  conflicting_diets: [natural]
  terms: >-
    127, erythrosine, red lake|dye|color? no|number? 3, red lake? no? 3 lake? and|,|/ no? 40,
    red lake? no? 40 lake? and|,|/ no? 3
- code: E129
  name: Red 40
  concern: A 2007 UK study linked mixes of dyes that included it to hyperactivity in some children.
  conflicting_diets: [natural]
  terms: >-
    129, allura, red lake|dye|color? no|number? 40, red lake? no? 40 lake? and|,|/ no? 3,
    red lake? no? 3 lake? and|,|/ no? 40
- code: E132
  name: Blue 2
  concern: A 2021 California review linked synthetic dyes to behavior problems in some children.
  conflicting_diets: [natural]
  terms: >-
    132, indigotine, indigo carmine, blue lake|dye|color? no|number? 2,
    blue lake? no? 2 lake? and|,|/ no? 1, blue lake? no? 1 lake? and|,|/ no? 2
- code: E133
  name: Blue 1
  concern: A 2021 California review linked synthetic dyes to behavior problems in some children.
  conflicting_diets: [natural]
  terms: >-
    133, brilliant blue, blue lake|dye|color? no|number? 1, blue lake? no? 1 lake? and|,|/ no? 2,
    blue lake? no? 2 lake? and|,|/ no? 1
- code: E143
  name: Green 3
  concern: A 2021 California review linked synthetic dyes to behavior problems in some children.
  conflicting_diets: [natural]
  terms: 143, fast green, green lake|dye|color? no|number? 3
- code: E171
  name: Titanium dioxide
  concern: The EU’s food safety agency could not rule out DNA damage, and no longer deems it safe.
  conflicting_diets: [natural]
  terms: 171, titanium dioxide|oxide

# Preservatives
- code: E210-E213
  name: Benzoates
  concern: The FDA found that they can form traces of benzene in drinks that contain vitamin C.
  conflicting_diets: [natural]
  terms: 210|211|212|213, benzoate, benzoic acid
- code: E216
  name: Propylparaben
  concern: The EU withdrew it after one study found reproductive effects in rats; others did not.
  conflicting_diets: [natural]
  terms: >-
    216|217, propylparaben, propyl paraben, propyl p? hydroxybenzoate, propyl and methyl paraben
- code: E220-E228
  name: Sulfites
  concern: The FDA requires them on labels because they can trigger asthma in sensitive people.
  conflicting_diets: [natural]
  terms: >-
    220|221|222|223|224|225|226|227|228, sulfite, sulphite, bisulfite, bisulphite, metabisulfite,
    metabisulphite, disulfite, disulphite, sulfiting, sulfur|sulphur dioxide
  # Caramel color.
  substitutes: ammonia caustic
- code: E249-E250
  name: Nitrites
  concern: The WHO’s cancer agency says that they can form probable carcinogens in the body.
  conflicting_diets: [natural]
  terms: 249|250, nitrite
- code: E251-E252
  name: Nitrates
  concern: The WHO’s cancer agency says that they can form probable carcinogens in the body.
  conflicting_diets: [natural]
  terms: 251|252, nitrate, saltpeter, saltpetre
  # Vitamin B1.
  substitutes: mono thiamin thiamine
- code: E310
  name: Propyl gallate
  concern: EU scientists set a daily limit from a study in rats, with no concern at current uses.
  conflicting_diets: [natural]
  terms: 310, propyl gallate
- code: E319
  name: TBHQ
  concern: EU scientists found that children could exceed its daily limit at permitted levels.
  conflicting_diets: [natural]
  terms: 319, tbhq, butylhydroquinone, hydroquinone
- code: E320
  name: BHA
  concern: The WHO’s cancer agency rates it a possible carcinogen, from studies in rodents only.
  conflicting_diets: [natural]
  terms: 320, bha, hydroxyanisole, hydroxy anisole
- code: E321
  name: BHT
  concern: EU scientists set a daily limit after studies in rats found liver and reproductive effects.
  conflicting_diets: [natural]
  terms: 321, bht, hydroxytoluene, hydroxy toluene

# Phosphates
- code: E338
  name: Phosphoric acid
  concern: EU scientists found in 2019 that some children get more phosphate than is advisable.
  terms: 338, phosphoric|orthophosphoric acid
- code: E339-E343
  name: Phosphates
  concern: EU scientists found in 2019 that some children get more phosphate than is advisable.
  terms: 339|340|341|342|343, phosphate, orthophosphate, monophosphate
  # Modified starches, iron and vitamins.
  substitutes: starch distarch monostarch ferric ferrous iron riboflavin ascorbyl 5
- code: E450-E452
  name: Polyphosphates
  concern: EU scientists found in 2019 that some children get more phosphate than is advisable.
  terms: >-
    450|451|452, diphosphate, pyrophosphate, triphosphate, tripolyphosphate, polyphosphate,
    metaphosphate, hexametaphosphate, pyro|poly|tripoly|hexameta phosphate
  substitutes: ferric iron
- code: E541
  name: Sodium aluminum phosphate
  concern: EU scientists found in 2008 that many people likely exceed the limit for aluminum.
  terms: 541, aluminum|aluminium phosphate

# Thickeners, emulsifiers and fats
- code: E407
  name: Carrageenan
  concern: EU scientists made its daily limit temporary in 2018 and asked for more safety data.
  terms: 407, carrageenan, carrageen, carragenan, carageenan, processed eucheuma
- code: E433
  name: Polysorbate 80
  concern: A 2015 Georgia State University study linked it to gut inflammation in mice.
  terms: >-
    433, polysorbate 80, polysorbate 60|65 and|,|/ 80, polyoxyethylene sorbitan monooleate
- code: E466
  name: Cellulose gum
  concern: A small 2022 University of Pennsylvania trial found that it altered gut bacteria.
  terms: >-
    466, cellulose gum, cellulose gel and gum, carboxymethylcellulose, carboxymethyl cellulose,
    carboxy methylcellulose, carboxy methyl cellulose, cmc
- code: E443
  name: Brominated vegetable oil
  concern: The FDA revoked its approval in 2024 after studies in rats found thyroid effects.
  terms: 443, brominated, bvo
- code: PHO
  name: Partially hydrogenated oil
  concern: The FDA withdrew its safe status in 2015 because trans fat raises heart disease risk.
  terms: partially|partly hydrogenated

# Flour treatments and flavor enhancers
- code: E924
  name: Potassium bromate
  concern: The WHO’s cancer agency rates it a possible carcinogen; the EU and Canada ban it.
  terms: 924, bromate, bromated
- code: E927a
  name: Azodicarbonamide
  concern: The EU does not permit this dough conditioner in food.
  terms: 927, azodicarbonamide
- code: E621
  name: MSG
  concern: A review for the FDA found brief, mild symptoms in some people given 3 g without food.
  terms: 621, msg, monosodium|sodium glutamate
