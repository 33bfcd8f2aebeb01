# Questionable sweeteners, in the format of additives.yaml.

# Non-sugar sweeteners
- code: E950
  name: Acesulfame potassium
  concern: The WHO advised in 2023 against relying on non-sugar sweeteners for weight control.
  conflicting_diets: [natural]
  terms: 950, acesulfame, acesulphame, ace k
- code: E951
  name: Aspartame
  concern: A WHO agency saw limited evidence of a cancer risk; people with PKU must avoid it.
  conflicting_diets: [natural]
  terms: 951|962, aspartame, nutrasweet
- code: E952
  name: Cyclamate
  concern: The FDA banned it in 1970 after studies in rats; the EU permits it within limits.
  conflicting_diets: [natural]
  terms: 952, cyclamate, cyclamic acid
- code: E954
  name: Saccharin
  concern: The WHO advised in 2023 against relying on non-sugar sweeteners for weight control.
  conflicting_diets: [natural]
  terms: 954, saccharin, saccharine
- code: E955
  name: Sucralose
  concern: The WHO advised in 2023 against relying on non-sugar sweeteners for weight control.
  conflicting_diets: [natural]
  terms: 955, sucralose, splenda
- code: E960
  name: Stevia extract
  concern: The WHO advised in 2023 against relying on non-sugar sweeteners for weight control.
  terms: 960, stevia, steviol, stevioside, rebaudioside, rebiana, reb a|m
- code: E961
  name: Neotame
  concern: The WHO advised in 2023 against relying on non-sugar sweeteners for weight control.
  conflicting_diets: [natural]
  terms: 961, neotame
- code: E969
  name: Advantame
  concern: The WHO advised in 2023 against relying on non-sugar sweeteners for weight control.
  conflicting_diets: [natural]
  terms: 969, advantame

# Polyols. Erythritol is made by fermentation, and the others by hydrogenation.
- code: E420
  name: Sorbitol
  concern: The EU requires a laxative warning on foods with over 10% added sugar alcohols.
  conflicting_diets: [natural]
  terms: 420, sorbitol
- code: E421
  name: Mannitol
  concern: The EU requires a laxative warning on foods with over 10% added sugar alcohols.
  conflicting_diets: [natural]
  terms: 421, mannitol
- code: E953
  name: Isomalt
  concern: The EU requires a laxative warning on foods with over 10% added sugar alcohols.
  conflicting_diets: [natural]
  terms: 953, isomalt
- code: E965
  name: Maltitol
  concern: The EU requires a laxative warning on foods with over 10% added sugar alcohols.
  conflicting_diets: [natural]
  terms: 965, maltitol
- code: E966
  name: Lactitol
  concern: The EU requires a laxative warning on foods with over 10% added sugar alcohols.
  conflicting_diets: [natural, vegan]
  terms: 966, lactitol
- code: E967
  name: Xylitol
  concern: The EU requires a laxative warning on foods with over 10% added sugar alcohols.
  conflicting_diets: [natural]
  terms: 967, xylitol
- code: E968
  name: Erythritol
  concern: EU scientists set a daily limit in 2023 because larger amounts cause diarrhea.
  terms: 968, erythritol
