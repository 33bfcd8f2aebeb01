# The words that decide whether a list is in English. The words of the term tables count too.
# A known word is never split or corrected, so a compound or a misspelling of an allergen term
# ("wheatgerm") must not be listed, and a word that only resembles one ("butterfly") must be.

# Foods, and words that describe them. A readable list has at least one.
food_words: >-
  acacia acai acerola acetate acetic acetyl acetylated achiote acidic acidifier acidity acidophilus
  acidulant acorn activated active additive adipic adobo adzuki aeglefinus aestivium aestivum
  african agar agave aged agent agriculture aji ajwain alalunga alaska alaskan alcohol alcoholic
  alder alderwood alfalfa algae algal alkali alkaline alkalized allspice allulose aloe aloo alpha
  alphonso alpine alum aluminate amarena amaretto amber ambient american amla ammonium amylase
  anasazi ancho ancient anhydrous anise aniseed annatto anthocyanin anthocyanins anti anticake
  anticaking antioxidant apo apocarotenal applesauce applewood apricot arabic arabica arame arbol
  arborio argan argentinian arginine argopecten arils aroma aromatic aronia artesian artichoke
  artisan arugula asafetida asafoetida ascorbate ascorbic ashwagandha asian asparagus aspergillus
  atlantic aubergine australian autolysed autolyzed avocado baby bacillus bacteria bacterial bake
  baked baker baking ball balm bamboo baobab bar barbecue barbeque barberry bark barn barolo
  bartlett base basic basil basket basmati basted bay bbq bcaas beads beansprouts bears beechwood
  beet beetroot belgian belgium bell belly benzoyl bergamot berkshire beta beverage bicarbonate
  bifidobacterium bifidum bifidus bilberry billion binder biotin bird bisulfate bit bitartrate bite
  bitter bittersweet bixin blackberry blackcurrant blackened blackeye blackstrap blanched bleached
  blend blended bleu block blossom blueberry boil boiled bok bolognese bombay boneless bonnet
  borealis borlotti botanical bourbon bowl boysenberry braised bramley brandy brazilian breakfast
  breast bred brew brewed brine brittle broad broccoli broccolini broiled broken bromelain brown
  browned browning bruschetta brussel brussels bubblegum buffalo bulgarian bulgaricus bulking bull
  bunny burdock burger burgundy burnt burrito butt butterball buttercup butterfly butterhead
  butternut buttery button cabbage cabernet cactus caffeinated caffeine cage cajun caking calabrese
  calabrian calamansi calamata california calrose camellia camomile camu canada canadian candidum
  candied candy cane canned cannellini cantaloupe cap caper caprylic capsanthin capsicum caramelised
  caramelized caraway carb carbon carbonate carbonated carbonation cardamom cardamon cardoon
  carnaroli carnauba carnitine carolina carotenal carotene carrot casei cassia castelvetrano caster
  catsup cayenne cbd celeriac celery cells cellulase celtic cereal ceremonial ceylon cfu chablis
  chaga chai chalcogramma chamomile chamoy champagne champignon chana chanterelle charcoal chard
  chardonnay chargrilled chayote chelate cherimoya cherry chervil chewing chewy chianti chick
  chicory chile chilean chili chilies chill chilled chilli chillies chimichurri chinese chipotle
  chive chlorella chloride chlorophyll chlorophyllin chlorophylls choc choco chocolaterie chocolatey
  chocolaty cholesterol choline chop chopped choy christmas chromium chuck chunky churned chutney
  cider cilantro cinnamon citrate citric citron citrus clarified cleaned clear clementine clotted
  cloud clove clover club cluster coagulans coarse coated cob cobalamin cocktail coenzyme cognac
  cola cole coleslaw collard colombian colorant colored coloured combination comminuted complex
  compote concentrate concentrated concord condensed condiment conditioner cone confection confetti
  cooked cooler copper cordial cordyceps core coriander corned cornichons cornish coryphaena cottage
  cotto cotton courgette covered cow cracked craft crafted cranberry creamed creamy creatine cremini
  cremoris cress crimini crisped crispy crumble crumbled crunch crunchy crush crushed crustless
  crystal crystalline crystallised crystallized cubed cubes cucumber cultivated culture cultured
  cumberland cumin cup cupric curcumin cure cured curing curls curly currant curry cut cutlet
  cyanocobalamin daikon damson dandelion danish dark dash date deactivated decaf decaffeinated
  decorated decorating decoration decorative defatted degermed degerminated deglet dehydrated
  delbrueckii delicata deliciously delta demerara derivative desert desiccated dessert deveined
  dextrin dextrose dha diacetyl diacetylactis diacetyltartaric diamond dibasic dicalcium diced dices
  diesters digestive dihydrogen dijon dill dillweed diluted dimethylpolysiloxane dioxide dip
  dipotassium dipped dipping dish disodium distillate distilled dominican dragon dragonfruit drained
  dressed dried drink drinking drizzle drop drumstick dry dulse durian duro dusted dutch dutched
  earl eastern echinacea edible edulis eggplant elbow elderberry elderflower electrolyte emulsifier
  emulsifying emulsion encapsulated enchilada encrasicolus endive english enhancer enoki enriched
  enrichment epazote ergocalciferol escallion escarole espresso essence essential ester ethanol
  ethoxylated eucalyptus european evaporated everything expeller extra extracted extractive eye eyed
  fairtrade fajita falafel fancy farmed farmers farmhouse fcf fed fennel fenugreek ferment
  fermentation fermented fiber fibre fiddlehead field fiery filet filled fillet filtered fine finely
  finest finger fingerling fire firecracker fired firm firming firmness flake flaked flame flamin
  flank flat flavored flavoring flavour flavoured flavouring flora florets flourless flower foaming
  foil folate folic fondant forest formed fortified fractionated fragments fragrant frais frank
  freeze french fresco fresh freshly fried fries frisee fritter frosted frozen fructo
  fructooligosaccharides fructose fruit fruity fry fryer frying fuji fumarate fumaric functional
  fungus gala galangal galaxy gallo garam garden garlic garnish gas gazpacho gelatinized gellan
  gelling gems genovese gently germ german gherkin giant giardiniera gin ginseng glace glazed
  glazing gluconate gluconic glucono glucose glucuronolactone glutamine glutinous glyceryl glycinate
  glycol glycosides gmo goji gold goodness gooseberry gorbuscha gourd gran granny granular
  granulated granules grape grapefruit grapeseed grass grated greek greengage grey grill grilled
  grits groats grown guacamole guajillo guanabana guanylate guarana guava guayusa gum habanero halal
  halved halves hard hardwood harengus haricot harissa hass hatch hcl heart heavy heirloom herb
  herbal hibiscus hickory hijiki himalayan hint hip hippurus hispanica homestyle hominy homogenized
  honeybush honeycrisp honeydew honeysuckle hoops hop horseradish huckleberry hull hulled humectant
  husk hydrated hydro hydrochloride hydrogen hydrolysate hydroxide hydroxylated hydroxypropyl
  hypophthalmus iberico iceberg iced idaho inactive inchi india indian infused infusion inhibitor
  ink inner inositol instant interesterified inulin invert invertase inverted iodate iodide iodine
  iodised iodized ireland irish island isobutyrate isolate isolated isoleucine isomalto isomaltulose
  italian italy jackfruit jaggery jalapeno jalfrezi jam japanese jasmine jellied jerk jerky jersey
  jerusalem jicama jordani juice juicy jujube julienne jumbo juniper kabocha kaffir kalamata kale
  kalonji kashmiri kenyan keta ketchup kettle kibbled king kippered kisutch kit kiwi kiwifruit
  kohlrabi koji kombucha korean korma kosher kumquat lactase lactate lactic lactis lacto
  lactobacillus lactococcus lactone lactylate lady laurel lavender laver layer leafy lean leavener
  leavening leaves leek leg legume lemon lemonade lemongrass leucine leuconostoc licorice lift light
  lightly lily lima limeade lingonberries lion lipolyzed liqueur liquor liquorice live loaded loaf
  locust loganberry loligo lollipop lollo lolly longan longum loquat lotus lovage lowfat lucuma lump
  lupine lupini lutein lychee lycopene lysine mac maca mace macrocephalus madagascan madagascar
  madras mae magellanicus magnesium maine maitake malanga malate malic mallow maltodextrin maltol
  maltose mamey mandarin mane manganese mangetout mangosteen manuka manzanilla maple maqui
  maraschino marbled marinade marinara marinated marionberry marjoram marmalade marrow marrowfat
  marsala marzano masala mash mashed mass matcha mate mature maui mayocoba mct meal mechanically
  mediterranean medium medjool medley melanogrammus melon melt melting menthol merlot mesclun
  mesophilic methylcellulose methylcobalamin mexican mexico mica micellar micro microcrystalline
  microgreens microwavable microwaveable milano mild mildly milkvetch milkweed milky mill milled
  mince minced mineral mini mint mirepoix mirin mix mixed mixture mizuna mocha mochi modena modified
  moisture molasses mold molybdate molybdenum monk monkfruit monocalcium monodon monoester
  monohydrate monohydrochloride mononitrate monopotassium monster montmorency moong moose morel
  morello morhua moringa moroccan morsels mother mountain mousse mulberries multi multigrain muscle
  muscovado must mustard mycelial mycoprotein mykiss nacho naked napa nata native navel navy nectar
  nectarines nerka nettle niacin niacinamide nibbed nibs nicotinamide nicotinic nigari nigella
  niloticus nitrogen nitrous nog nonfat nonpareils nopal norbixin nori northern norwegian nova
  nuggets nutcracker nutmeg nutri nutritive oak ocean officinalis okra old oleic olein oleoresin
  oligofructose oligosaccharide oligosaccharides olive omega onion oolong oregano oreochromis
  organically oriental oryzae ovata oxide pacific paella pak pale palmitate pan panax panca
  pantothenate pantothenic papain papaya paper paprika paracasei parboiled parfait parsley parsnip
  pasilla passata passion passionfruit passover paste pastel pasteurised pasteurized patty pdo peach
  pear pearl pearled pearlescent pecanwood pectin peel peeled pekoe pelamis penicillium pentasodium
  peperoncini pepitas peppadew peppercorn peppercorns peppered peppermint pepperoncini peptides peri
  permeate permitted peroxide persimmon peruvian petals petit petite pgpr phenylalanine phosphatide
  phosphorus phylloquinone physalis phytonadione piccante picked pickle pickled pickling pico pie
  pigment pilau pilchardus pillows piloncillo pimento pimiento pina pinch pineapple pinhead pink
  pinto pip piping piquillo piquin piri pit pitaya pitted placopecten plan plantago plantarum plate
  plum poblano pocket pod pois polished pollen polydextrose polyglycerol polyricinoleate pomace
  pomegranate pomelo pop popcorn popped popping poppy porcini porridge port portabella portobello
  pot potassium pouch powder powdered powered pre prebiotic precooked premier premium prep
  preservative preserve preserved pressed prickly prime pro probiotic propellant proprietary
  propylene protease protein provence prune prussiate puff puffed pulled pulp punch pure puree
  pureed purified purple purpose purslane pyridoxine quart quarter quartered queen quesadilla quick
  quillaia quince quinine radicchio radish ragu rainbow raised raisin raising rambutan rapini rare
  ras raspberry raw ray rbst reaper rebaudiana reconstituted redcurrant reduce reduced reduction
  refined refiners refinery reformed refreshing refried regulator rehydrated reishi relish rendered
  replacement resistant retain retard retention retinyl reuteri rhamnosus rhubarb ribbon riced rich
  rim rind ring ringens rinse ripe ripened ripple risotto roast roasted roasting rock rocket rolled
  roma romaine romanesco rooibos rosa rose rosehip rosemary rosin rossa rosso rotisserie rounds rspo
  rub rubbed ruby rum runner russet rustic rutabaga sacha sachet safflower saffron sage sake salad
  salar salchichon salsa salsify salt salted salty salvia sambal samosa samphire sanding sandwich
  sap sarsaparilla sativa satsuma saturated saturates sauerkraut saute sauteed savory savoury savoy
  scallion scalloped scombrus scotch scottish scrambled seared seasalt season seasoned seaweed
  sections seeded seedless segments selenate selenite selenium self seltzer semi semisoft semisweet
  sencha separated separation serrano served seville shallot shank shaped shapes sharp shaved
  shavings shawarma sheet shelled sherbet shiitake shitake shoots shoulder shredded shreds sichuan
  sicilian silica silicate silicoaluminate silicon silicone silverskin simple sinensis singapore
  single sizzling skewers skim skimmed skin skinless slaw slice sliced slightly slivered slow smiles
  smoke smoked smokey smokin smoking smoky smooth smoothie snack snap snow soaked sofrito soft solid
  soluble solution sorbet sorrel soup sour soured soursop southern spanish sparkling spearmint
  spears special speciality specially speckled spice spiced spicy spinach spirals spirit spirulina
  splash split spoilage sponge spp sprattus spray spread spreadable spring sprout sprouted square
  squeeze squeezed sriracha stabilised stabiliser stabilize stabilized stabilizer stack stalk star
  starch starfruit starter steam steamed stearin steel stem stew stewed stick sticky stone
  stoneground straight strained strap straw strawberry streaky streptococcus strips strong stuffed
  sub subtilis succinate succinic sucrose sugar sugarcane sugared sulfate sulphate sultana sum sumac
  summer sun sunblush sundried super superberry superfood supplement sushi swede swedish sweetbread
  sweetcorn sweetened sweetener sweetheart sweety swirl swiss switzerland syrup szechuan tabasco
  tack taco taffy tajin tamarind tandoori tangerine tango tangy tapenade tara tarragon tart tartaric
  tartness tartrate tasty tatsoi taurine tea tenderizer tenders tenderstem tennessee tentacles
  tequila tetrapotassium tetrasodium texture thai theanine thermophilic thermophilus thick thickener
  thickening thigh thin thompson thyme tie tikka tin tip toasted tocopherol tocopheryl tofu toll
  tomatillo tomato tonic topped topper topping torula traditional tragacanth treacle treat treated
  trehalose tri tricalcium triglycerides trim trimmed triple tripotassium trisodium tropical truffle
  tub tuber tubes tulsi tumeric turbinado turkish turmeric turnip turtle tuscan twist uht ultra
  umami unblanched unbleached unbromated uncooked uncured unenriched unfiltered unflavored unhulled
  unmodified unpasteurised unpasteurized unpeeled unrefined unroasted unsalted unseasoned unsmoked
  unsulfured unsulphured unsweetened valencia valine vanilla vannamei variegate veg vega vegenaise
  vera verde vermouth vidalia vinaigrette vine vinegar vintage violet virgin virginia vit vita vital
  vodka wakame warm wasabi washed water watercress watermelon wax waxy wedges weed welsh wheatgrass
  whipped whipping whiskey whisky whiteness whole wholegrain wild wildflower wine wing wintergreen
  wisconsin wooden woodfired wrap wrapped xantham xanthan xanthum xylanase xylose yacon yeast yerba
  yorkshire young yukon yuzu zealand zest zesty zinc zucchini

# Other words of labels, product names and placeholders.
other_words: >-
  a about above according act actual add added addition additional adult advantage advice affect
  after again against aid air all allergen allergic allergy alliance allow also alternative although
  always amount an and another any appliance applicable approved approx approximately are area
  around artificial artificially as assorted at atmosphere attached attention authentic available
  average avoid away back bag baileys balance balanced barber barcode barely based batch be because
  been before below belt best better between beyond big blank bliss body bold bottle bottom box
  brand bridge british business but butte buy by caged call calorie can cannot carbohydrate card
  care carefully careline cart carton case catch caught cause caution celiac center central centre
  certification certified chain chat cheat check chickenless children choice choke choking circle
  city classic clean code coeliac cold collection come coming community company complete completely
  condition consist consume consumed consumer consumption contact contain contained container
  containing content contribute control convenience cook cooking cool corporation could count
  country cove cover creamery create custom customer daily danger dangerous data day declaration
  defrost defrosted delicious derived description designs detail diet dietary different direct
  direction disposing do does domestic don down drawn dream drive dublin due during each east easy
  eat eating eco effect effort either empty end energy england enjoy ensure entirely environment
  equal equipment equivalent error escape estate ever every exceed except excessive face facility
  factory fair family fan farm farming favour favourite film find finished first fished fisher
  fisherman fishery fishing fishless fit five fleur floor follow following food for forever found
  founders four free freedom freephone freepost freezer freezing freshness fridge friendly from
  front full fully further general get gingerly give given good gourmet grade gram great group
  guarantee guaranteed guide guideline half hall hand handle handled handling happy has have hazard
  health healthier healthy heat heating hello help here high highlighted highly hold home honest
  hour house how identical if image immediately immune important imported in include including
  individually info information ingredient inside inspired instruction intake international into
  irresistible is it item its jar joint just kcal keep keeping key kitchen know label lane large
  later lay least less let letters level lid life lifestyle like limited line list listed little
  living local london long look lot love low lower ltd luxury mad made mail main maintain major make
  making manufacture manufactured manufacturer manufacturing mark marley material max maximum may
  member method microwave mid middle might min minimum minor minute missing month more most mouth
  move much mud mug multipack nail name nan nation natural naturally nature need needed net never
  new next nice nil no non none normal north northeast not note nothing now null number nutrient
  nutrition nutritional occasional occasionally occurring of off on once one online only open opened
  opening or org organic origin original originale other our out outdoor outside oven over own pack
  package packaged packaging packed packet panel park part past pending people per percent perfect
  pet photo picture place planet plastic play please point pole portion possible power preparation
  prepare prepared present pressure prevent printed process processed processing produce produced
  product production promise promote proportion protect protective provide provided purchase quality
  quantity question rainforest range ratio read ready real really recipe recommend recommended
  recyclable recycle recycled recycling refer reference refreeze refrigerate refrigerated
  refrigerator refund registered regular reheat release remain remember remove removed replace
  republic required residue responsibly rest result return right river road room safe safety salon
  same sample san satisfied save say scan secret see select selected selection selfish sell serve
  service serving set seven shake share shared sharing shelf shop should shown shrink side simply
  size sleeve slowly small sold some soon source sourced south specified spell stage stand standard
  statement statutory steakhouse stir storage store street strength style sufferer suffocation
  suggest suggestion suitable sunlight supermarkets supplier support sure sustainable sustainably
  table take taken taste tba tbc tbd tel temperature test text than thank that the their them then
  there these they this thoroughly those three through throughout time to todo together too top
  total touch toy trace tracks trade trademark trading tray tribe trivial true try two type typical
  unavailable undefined under underlined unique unit united unknown unpopped unspecified unsuitable
  until upon usa use used using valley value variable varied varies variety various vary varying
  vegan vegetarian very visit warehouse warning was watch way we website week weight well were west
  what when where which while whilst who whom why wide will with within without women won work world
  would wrapper writing www year yes yet york you your

# Frequent words of ingredient lists in other languages.
foreign_words: >-
  aceite acqua acucar agua ail ajo almidon amidon arome aromi arroz aus avec azucar beurre biologico
  biologique cebolla cerdo contiene contient cukier cukor cukr eau entier epices farine farinha
  fraise fresa frijol frijoles gewurze harina hefe honig huile ingredientes ingredienti integrale
  jarabe jugo jus levure mangue manzana mehl miel mit naranja naturale naturel natuurlijk och oignon
  oleo olie olio pimienta poivre pomme porc poudre poulet reis riso riz sabor salz sans sel sirop
  socker sucre suiker sukker tomate und vand vann vatten viande vinagre vinaigre voda wasser woda
  zout zucchero zucker zutaten
