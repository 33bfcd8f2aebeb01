# Variant spellings, abbreviations and closed compounds, with the words that replace them in both
# products and queries. Plurals follow automatically.
almondmilk: almond milk
applesauce: apple sauce
barbeque: barbecue
bbq: barbecue
breadcrumb: bread crumb
breadstick: bread stick
cashewmilk: cashew milk
catsup: ketchup
cheezit: cheez it
chile: chili
chilli: chili
coconutmilk: coconut milk
coleslaw: cole slaw
colour: color
cornflake: corn flake
cornmeal: corn meal
cornstarch: corn starch
crabmeat: crab meat
doughnut: donut
eggnog: egg nog
eggroll: egg roll
fibre: fiber
filet: fillet
flavour: flavor
flavoured: flavored
flaxseed: flax seed
garbanzo: chickpea
halves: half
hotdog: hot dog
icecream: ice cream
jellybean: jelly bean
leaves: leaf
lite: light
loaves: loaf
lowfat: low fat
mac: macaroni
mayo: mayonnaise
milkfat: milk fat
nonfat: non fat
oatmilk: oat milk
poptart: pop tart
replacement: alternative
replacer: alternative
soya: soy
soymilk: soy milk
substitute: alternative
veggie: vegetable
vinaigrette: vinaigrette dressing
wholegrain: whole grain
wholewheat: whole wheat
yoghurt: yogurt
