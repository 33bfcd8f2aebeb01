# The category mapping. docs/categories-and-validation.md describes how it is applied.

# Categories by group. Amounts are per 100 g or 100 ml: energy in kcal, sodium in mg, the rest in g.
#   energy                 The plausible range. Validation rejects a label outside it.
#   fat, carbs, protein,   Ranges that tell the category from foods with a similar name.
#   sugar, sodium          A product outside them is classified elsewhere.
#   energy_floor,          Validation rejects a lower amount, unless a claim in the name ("light",
#   sugar_floor,           "unsalted") or the ingredient list explains it.
#   sodium_floor
#   sugar_share            For foods that are sweet by nature: validation rejects sugar below this
#                          share of the carbohydrate other than fiber, whatever the label claims.
categories:
  Drinks:
    Water: { energy: [0, 45] }
    Soda: { energy: [0, 75], fat: [0, 1] }
    Energy drinks: { energy: [0, 80] }
    Sports drinks: { energy: [0, 50] }
    Coconut water: { energy: [5, 65], fat: [0, 2], sugar_share: 0.25 }
    Fruit juice and smoothies: { energy: [12, 110], carbs: [3, 28], sugar_share: 0.35 }
    Fruit drinks and lemonade: { energy: [0, 95], fat: [0, 3] }
    Vegetable juice: { energy: [8, 70] }
    Kombucha and tonics: { energy: [0, 110] }
    Protein shakes: { energy: [10, 180], protein: [1.5, 25] }
    Protein powder: { energy: [250, 560], protein: [15, 100] }
    Drink mixes: { energy: [0, 520] }
    Juice concentrate: { energy: [90, 330], carbs: [20, 85], sugar_floor: 10 }
    Cocktail mixers: { energy: [0, 330] }
    Beer, wine and spirits: { energy: [0, 350] }
  Coffee and tea:
    Iced tea: { energy: [0, 75] }
    Tea bags and leaves: { energy: [0, 400], sugar: [0, 15] }
    Coffee drinks: { energy: [0, 130] }
    Ground and instant coffee: { energy: [0, 450], sugar: [0, 10] }
    Cocoa and latte mixes: { energy: [180, 620], carbs: [15, 100], sugar_floor: 5.1 }
  Milk:
    Dairy milk: { energy: [28, 90], carbs: [1, 7], protein: [2, 7], sugar_floor: 1, sodium_floor: 10 }
    Flavored milk and eggnog: { energy: [30, 240], carbs: [2, 32], sugar_floor: 2, sodium_floor: 10 }
    Plant-based milk: { energy: [8, 110], fat: [0, 5] }
    Evaporated milk: { energy: [60, 180], sugar_floor: 3 }
    Condensed milk: { energy: [250, 460], carbs: [40, 85], sugar_floor: 23 }
    Coconut milk and cream: { energy: [40, 420], fat: [4, 40], protein: [0, 5] }
    Coffee creamer: { energy: [45, 340], energy_floor: 60 }
    Powdered milk: { energy: [340, 800] }
    Powdered creamer: { energy: [340, 800] }
  Dairy:
    Yogurt: { energy: [25, 220], sugar_floor: 0.5 }
    Greek yogurt: { energy: [40, 220], sugar_floor: 1 }
    Plant-based yogurt: { energy: [30, 240] }
    Yogurt drinks and buttermilk: { energy: [20, 130] }
    Mascarpone and clotted cream: { energy: [220, 650], carbs: [0, 22], protein: [0, 12] }
    Sour cream: { energy: [55, 480], carbs: [0, 22], protein: [0, 12], energy_floor: 120 }
    Cream and half and half: { energy: [45, 620], carbs: [0, 18], protein: [0, 8], energy_floor: 90 }
    Whipped topping: { energy: [80, 450] }
  Cheese:
    Hard cheese: { energy: [130, 550], protein: [12, 45], carbs: [0, 26], energy_floor: 200, sodium_floor: 125 }
    Parmesan and grating cheese: { energy: [280, 600], protein: [15, 60], carbs: [0, 42], sodium_floor: 200 }
    Mozzarella and fresh cheese: { energy: [120, 450], protein: [10, 40], carbs: [0, 15], sodium_floor: 15 }
    American cheese: { energy: [115, 450], carbs: [0, 28], sodium_floor: 200 }
    Cream cheese and spreads: { energy: [92, 520], carbs: [0, 30], energy_floor: 125, sodium_floor: 125 }
    Cottage cheese and ricotta: { energy: [55, 240], protein: [4, 20], carbs: [0, 18], sodium_floor: 15 }
    Feta, goat and blue cheese: { energy: [110, 480], protein: [7, 35], carbs: [0, 28], sodium_floor: 100 }
    Brie and soft cheese: { energy: [170, 480], protein: [7, 30], carbs: [0, 22], sodium_floor: 125 }
    Plant-based cheese: { energy: [140, 560], protein: [0, 22], fat: [5, 50], carbs: [0, 45], sodium_floor: 100 }
  Eggs:
    Eggs: { energy: [35, 200], protein: [6, 16], carbs: [0, 8], sodium_floor: 50 }
    Egg dishes and breakfast bowls: { energy: [70, 380], protein: [3, 22], carbs: [0, 36], sodium_floor: 100 }
  Cereal:
    Cold cereal: { energy: [200, 520] }
    Granola and muesli: { energy: [300, 650] }
    Oatmeal and hot cereal: { energy: [290, 580], carbs: [25, 95] }
    Prepared oatmeal: { energy: [45, 260], carbs: [7, 45] }
  Bars:
    Granola bars: { energy: [245, 600], protein: [0, 20], sugar_floor: 3 }
    Protein bars: { energy: [190, 620], protein: [8, 50] }
    Fruit and nut bars: { energy: [170, 660], protein: [0, 24], sugar_floor: 2 }
  Bread:
    Sandwich bread: { energy: [100, 400], carbs: [20, 70], sodium_floor: 110 }
    Crusty and garlic bread: { energy: [170, 430], carbs: [25, 70], sodium_floor: 100 }
    Buns and rolls: { energy: [110, 420], carbs: [25, 75], protein: [0, 28], sodium_floor: 110 }
    Bagels and English muffins: { energy: [140, 380], carbs: [28, 75], sodium_floor: 100 }
    Tortillas and taco shells: { energy: [80, 560], carbs: [18, 92] }
    Flatbreads: { energy: [130, 380], carbs: [28, 75], sodium_floor: 40 }
    Biscuits and cornbread: { energy: [200, 480], carbs: [28, 65], sugar: [0, 24], sodium_floor: 125 }
    Croissants: { energy: [250, 520], carbs: [28, 65], sodium_floor: 100 }
    Croutons and salad toppings: { energy: [300, 720], sodium_floor: 20 }
  Cakes and pastries:
    Cakes and brownies: { energy: [190, 580], carbs: [22, 85], sugar_floor: 8, sodium_floor: 10 }
    Cheesecake: { energy: [180, 480], fat: [6, 40], sugar_floor: 6, sodium_floor: 10 }
    Sweet pies: { energy: [140, 540], carbs: [20, 80], sugar_floor: 5.1 }
    Donuts: { energy: [230, 560], carbs: [25, 80], fat: [3, 40], sugar_floor: 3, sodium_floor: 30 }
    Muffins: { energy: [170, 500], carbs: [20, 75], sugar_floor: 6, sodium_floor: 30 }
    Sweet rolls and pastries: { energy: [200, 600], carbs: [22, 80], sugar_floor: 2 }
    Toaster pastries: { energy: [280, 460], sugar_floor: 6, sodium_floor: 50 }
    Pancakes and waffles: { energy: [130, 520], carbs: [15, 80], sodium_floor: 50 }
  Cookies:
    Cookies: { energy: [255, 640], sugar_floor: 5.1 }
  Crackers:
    Crackers: { energy: [245, 640], protein: [2, 45], sodium_floor: 20 }
    Crispbread and rice cakes: { energy: [230, 560] }
  Snacks:
    Potato chips: { energy: [330, 640], carbs: [35, 90], sodium_floor: 50 }
    Tortilla chips: { energy: [350, 620], carbs: [35, 90], sodium_floor: 10 }
    Vegetable and grain chips: { energy: [280, 660] }
    Puffed snacks: { energy: [330, 680], carbs: [25, 100], protein: [0, 32], sodium_floor: 10 }
    Pretzels: { energy: [300, 560], carbs: [45, 95], sodium_floor: 150 }
    Popcorn: { energy: [280, 680], carbs: [28, 100], sugar: [0, 70] }
    Popcorn kernels: { energy: [260, 430], fat: [0, 6], sugar: [0, 4], sodium: [0, 30] }
    Snack mixes: { energy: [330, 650], protein: [0, 30], sodium_floor: 10 }
    Roasted beans and corn: { energy: [310, 600], fat: [5, 45] }
    Pork rinds and cheese crisps: { energy: [440, 720], protein: [28, 80], carbs: [0, 22], sodium_floor: 200 }
    Seaweed snacks: { energy: [150, 800] }
    Jerky and meat sticks: { energy: [105, 620], protein: [3, 85], carbs: [0, 54], sodium_floor: 250 }
    Snack packs: { energy: [50, 560], sodium_floor: 20 }
  Nuts and seeds:
    Almonds: { energy: [430, 720], fat: [20, 68] }
    Cashews: { energy: [430, 700], fat: [20, 62] }
    Peanuts: { energy: [390, 700], fat: [15, 62] }
    Mixed and other nuts: { energy: [420, 800], fat: [22, 85] }
    Sunflower and pumpkin seeds: { energy: [380, 720], fat: [15, 65] }
    Chia, flax and hemp seeds: { energy: [330, 700], fat: [15, 65] }
    Trail mix: { energy: [320, 700], fat: [5, 62], sugar: [1, 75] }
  Candy:
    Gummy and chewy candy: { energy: [100, 480], fat: [0, 12], carbs: [40, 105], sugar_floor: 15 }
    Caramels, toffee and fudge: { energy: [280, 640], carbs: [35, 105], sugar_floor: 10 }
    Marshmallows: { energy: [200, 480], carbs: [55, 105], sugar_floor: 15 }
    Hard and novelty candy: { energy: [100, 560], fat: [0, 12], carbs: [30, 105], sugar_floor: 15 }
    Fruit snacks: { energy: [180, 430], carbs: [50, 100], sugar_floor: 23 }
    Mints: { energy: [0, 520], fat: [0, 12] }
    Chewing gum: { energy: [0, 500] }
  Chocolate:
    Dark chocolate: { energy: [330, 700], fat: [18, 65] }
    Milk and white chocolate: { energy: [350, 680], fat: [18, 55], sugar_floor: 23 }
    Chocolate candy: { energy: [270, 700], fat: [5, 60], sugar_floor: 10 }
    Coated nuts, fruit and pretzels: { energy: [330, 680], fat: [7, 58], sugar_floor: 5.1 }
  Frozen desserts:
    Ice cream: { energy: [50, 400], carbs: [5, 55], sugar_floor: 3 }
    Ice cream bars and sandwiches: { energy: [60, 450], carbs: [5, 62], sugar_floor: 3 }
    Sorbet and ice pops: { energy: [10, 260], sugar_floor: 3 }
  Desserts:
    Pudding: { energy: [45, 400], carbs: [5, 62], protein: [0, 15], sodium: [0, 480], sugar_floor: 3 }
    Gelatin cups: { energy: [3, 150], fat: [0, 6] }
    Pudding and gelatin mixes: { energy: [150, 520] }
    Dessert sauces and syrups: { energy: [0, 660], sugar_floor: 10 }
  Fruit:
    Fresh and frozen fruit: { energy: [20, 150], fat: [0, 7], protein: [0, 4], sodium: [0, 80], sugar_share: 0.2 }
    Canned fruit: { energy: [18, 160], fat: [0, 2], protein: [0, 3], sugar_share: 0.3 }
    Applesauce and fruit purees: { energy: [30, 130], protein: [0, 4], sugar_share: 0.3 }
    Dried fruit: { energy: [150, 430], fat: [0, 13], carbs: [35, 100], sugar_share: 0.3 }
    Fruit chips: { energy: [280, 720], sugar_share: 0.05 }
  Vegetables:
    Corn: { energy: [25, 170], carbs: [5, 36] }
    Green beans and asparagus: { energy: [8, 100] }
    Peas: { energy: [24, 170], sugar_floor: 0.5 }
    Carrots and beets: { energy: [15, 110], sugar_share: 0.2 }
    Broccoli and cooking greens: { energy: [10, 130] }
    Mushrooms: { energy: [7, 90] }
    Artichokes and hearts of palm: { energy: [12, 380] }
    Potatoes and squash: { energy: [10, 170], fat: [0, 1.5] }
    Mixed vegetables: { energy: [10, 150] }
    Other vegetables: { energy: [0, 250] }
    Tomatoes: { energy: [10, 75] }
    Dried tomatoes and vegetables: { energy: [90, 460] }
    Fries and hash browns: { energy: [60, 340], carbs: [12, 50] }
    Potato and vegetable sides: { energy: [45, 260], sodium_floor: 30 }
    Instant potatoes: { energy: [300, 460], fat: [0, 16], carbs: [60, 95] }
  Beans:
    Canned beans: { energy: [45, 190], protein: [2.5, 15], carbs: [5, 36] }
    Baked beans: { energy: [65, 190], sodium_floor: 50 }
    Dried beans and lentils: { energy: [70, 450], protein: [14, 45], carbs: [36, 80] }
  Pasta:
    Dry pasta: { energy: [270, 470], carbs: [30, 92], sodium: [0, 330] }
    Fresh pasta and gnocchi: { energy: [80, 320], carbs: [18, 68], fat: [0, 6] }
    Filled pasta: { energy: [130, 420], carbs: [18, 70], sodium_floor: 80 }
    Asian noodles: { energy: [100, 540], carbs: [22, 92] }
    Pasta and dinner mixes: { energy: [270, 520], carbs: [35, 90], sodium_floor: 125 }
  Rice and grains:
    Dry rice: { energy: [300, 410], carbs: [62, 95], sodium: [0, 150] }
    Rice and grain mixes: { energy: [290, 440], carbs: [50, 92] }
    Cooked rice and grains: { energy: [65, 260], carbs: [13, 55], protein: [0, 8] }
    Quinoa and whole grains: { energy: [240, 450], carbs: [40, 90], sodium: [0, 150] }
    Stuffing: { energy: [90, 460], sodium_floor: 125 }
  Soup:
    Broth and stock: { energy: [0, 45], sodium_floor: 10 }
    Bouillon: { energy: [0, 520], sodium_floor: 600 }
    Meat and noodle soup: { energy: [12, 160], carbs: [0.8, 30], sodium_floor: 60 }
    Vegetable and bean soup: { energy: [10, 160], carbs: [0.8, 30], sodium_floor: 30 }
    Creamy soup and chowder: { energy: [25, 200], sodium_floor: 60 }
    Soup mixes: { energy: [180, 540] }
    Instant noodles: { energy: [280, 540], sodium: [400, 6000] }
    Chili and stew: { energy: [30, 230], protein: [2, 18], sodium_floor: 40 }
  Meals:
    Pasta meals: { energy: [55, 270], carbs: [0, 42], sodium_floor: 60 }
    Rice and noodle meals: { energy: [50, 270], carbs: [0, 50], sodium_floor: 50 }
    Meat and poultry meals: { energy: [50, 330], protein: [2.5, 30], carbs: [3, 50], sodium_floor: 60 }
    Seafood meals: { energy: [50, 330], carbs: [2, 50], sodium_floor: 60 }
    Vegetable and grain meals: { energy: [40, 300], carbs: [3, 50], sodium_floor: 50 }
    Burritos and Mexican meals: { energy: [70, 360], carbs: [5, 48], sodium_floor: 50 }
    Savory pies: { energy: [70, 440], sodium_floor: 60 }
    Dumplings and egg rolls: { energy: [80, 350], sodium_floor: 60 }
    Appetizers: { energy: [80, 460], carbs: [2, 60], sodium_floor: 100 }
    Sushi: { energy: [70, 300], protein: [0, 26], sodium_floor: 40 }
  Pizza:
    Pizza: { energy: [115, 380], carbs: [3, 50], protein: [3, 25], fat: [2.5, 28], sodium_floor: 125 }
    Pizza crusts: { energy: [130, 430], sodium_floor: 50 }
  Sandwiches:
    Sandwiches and wraps: { energy: [90, 420], carbs: [5, 50], protein: [3.5, 28], sodium_floor: 100 }
    Breakfast sandwiches: { energy: [120, 420], carbs: [3, 40], protein: [5, 22], sodium_floor: 125 }
  Salads:
    Salad greens: { energy: [5, 55], fat: [0, 1.5], sodium: [0, 200] }
    Salad kits and bowls: { energy: [35, 340], sodium_floor: 20 }
    Deli side salads: { energy: [55, 340], sodium_floor: 40 }
    Chicken, egg and seafood salad: { energy: [70, 420], protein: [4, 25], sodium_floor: 100 }
  Meat:
    Bacon: { energy: [100, 750], fat: [2, 80], protein: [5, 60], carbs: [0, 22], sodium_floor: 200 }
    Ham: { energy: [65, 400], protein: [9, 45], carbs: [0, 16], sodium_floor: 350 }
    Deli beef and bologna: { energy: [70, 400], protein: [7, 38], carbs: [0, 18], sodium_floor: 100 }
    Salami and cured meats: { energy: [130, 620], protein: [10, 48], carbs: [0, 12], sodium_floor: 400 }
    Sausages: { energy: [90, 540], fat: [1.5, 55], protein: [6, 35], carbs: [0, 22], sodium_floor: 125 }
    Hot dogs: { energy: [70, 400], protein: [7, 22], carbs: [0, 16], sodium_floor: 200 }
    Burgers and ground meat: { energy: [95, 400], protein: [10, 32], carbs: [0, 12], sodium_floor: 20 }
    Meatballs: { energy: [110, 380], protein: [8, 28], carbs: [0, 20], sodium_floor: 50 }
    Beef, pork and lamb cuts: { energy: [75, 600], protein: [7, 36], carbs: [0, 8], sodium_floor: 20 }
    Barbecue and cooked meats: { energy: [85, 420], protein: [7, 36], sodium: [150, 2500] }
    Pate and meat spreads: { energy: [90, 480], protein: [5, 30], sodium_floor: 125 }
    Canned meat: { energy: [90, 480], protein: [5, 30], sodium_floor: 125 }
  Poultry:
    Raw chicken and turkey: { energy: [70, 330], protein: [12, 30], carbs: [0, 6], sodium_floor: 20 }
    Cooked chicken: { energy: [65, 300], protein: [10, 36], carbs: [0, 12], sodium_floor: 30 }
    Deli turkey and chicken: { energy: [60, 220], protein: [10, 32], carbs: [0, 12], sodium_floor: 200 }
    Breaded chicken and wings: { energy: [110, 360], protein: [7, 30], carbs: [0, 35], sodium: [125, 2500] }
  Seafood:
    Canned tuna: { energy: [60, 300], protein: [9, 35], sodium_floor: 20 }
    Canned and smoked fish: { energy: [65, 400], protein: [6, 42], sodium_floor: 30 }
    Fish fillets: { energy: [45, 290], protein: [8, 32], carbs: [0, 8], sodium_floor: 10 }
    Shrimp: { energy: [30, 240], protein: [6, 30], carbs: [0, 11], sodium_floor: 40 }
    Crab, clams and other shellfish: { energy: [30, 260], protein: [4, 32], sodium_floor: 30 }
    Breaded seafood and fish cakes: { energy: [85, 360], protein: [4, 24], carbs: [3, 42], sodium_floor: 80 }
  Plant protein:
    Tofu and tempeh: { energy: [30, 340], protein: [3.5, 40] }
    Meat substitutes: { energy: [60, 420], protein: [2, 60], sodium_floor: 30 }
  Sauces:
    Pasta sauce: { energy: [20, 190], sodium_floor: 20 }
    Tomato sauce and paste: { energy: [15, 160], fat: [0, 4], sugar_floor: 1 }
    Alfredo and cheese sauce: { energy: [45, 420], carbs: [0, 25], sodium_floor: 125 }
    Pesto: { energy: [110, 720], fat: [8, 75], carbs: [0, 27], sodium_floor: 100 }
    Barbecue sauce: { energy: [10, 330], sugar_floor: 1, sodium_floor: 50 }
    Hot sauce: { energy: [0, 360], sodium_floor: 20 }
    Soy and fish sauce: { energy: [0, 320], sodium_floor: 1000 }
    Teriyaki and stir-fry sauce: { energy: [20, 600], protein: [0, 16], sodium_floor: 60 }
    Curry and cooking sauce: { energy: [25, 300], sodium_floor: 60 }
    Enchilada and taco sauce: { energy: [0, 200], sodium_floor: 100 }
    Marinades and steak sauce: { energy: [0, 450], protein: [0, 14], sodium_floor: 20 }
    Cooking pastes: { energy: [0, 750] }
    Gravy: { energy: [15, 180], sodium_floor: 100 }
    Gravy and sauce mixes: { energy: [180, 600], sodium_floor: 300 }
  Condiments:
    Ketchup: { energy: [20, 200], sugar_floor: 5.1, sodium_floor: 100 }
    Mustard: { energy: [0, 450], sodium_floor: 125 }
    Mayonnaise and sandwich sauce: { energy: [60, 860], protein: [0, 8], sodium_floor: 100 }
    Creamy dressing: { energy: [0, 720], protein: [0, 12], sodium_floor: 100 }
    Vinaigrette: { energy: [0, 720], sodium_floor: 20 }
    Cocktail sauce and horseradish: { energy: [0, 450], sodium_floor: 20 }
    Vinegar: { energy: [0, 340], fat: [0, 1] }
    Cooking wine: { energy: [0, 280], fat: [0, 1] }
    Lemon and lime juice: { energy: [0, 45], sugar: [0, 4] }
  Dips:
    Salsa: { energy: [0, 150], sodium_floor: 30 }
    Hummus: { energy: [60, 400], sodium_floor: 50 }
    Guacamole: { energy: [65, 280], sodium_floor: 50 }
    Savory dips: { energy: [25, 700], sodium_floor: 60 }
  Pickles and olives:
    Pickles: { energy: [0, 190], fat: [0, 3], sodium_floor: 100 }
    Olives: { energy: [60, 460], fat: [4, 48], sodium_floor: 200 }
    Pickled peppers: { energy: [0, 250], sodium_floor: 20 }
    Pickled vegetables: { energy: [0, 330], protein: [0, 10], sodium_floor: 30 }
    Relish: { energy: [0, 240], sodium_floor: 30 }
    Chutney and cranberry sauce: { energy: [15, 340] }
    Tapenade and bruschetta: { energy: [20, 600], carbs: [0, 40], sodium_floor: 60 }
  Spreads:
    Nut and seed butters: { energy: [370, 780], fat: [17, 78], protein: [3, 50] }
    Chocolate and cookie spreads: { energy: [330, 680], fat: [12, 58], sugar_floor: 5.1 }
    Jam and fruit spreads: { energy: [20, 400], fat: [0, 12], protein: [0, 6], sugar_floor: 8 }
  Oils and fats:
    Cooking oils and fats: { energy: [450, 950], fat: [48, 110] }
    Butter: { energy: [430, 860], fat: [42, 95], protein: [0, 8] }
    Margarine and spreads: { energy: [140, 800], fat: [15, 94], protein: [0, 4], carbs: [0, 15] }
  Sweeteners:
    Sugar: { energy: [300, 450], carbs: [75, 110], sugar_floor: 23 }
    Sugar substitutes: { energy: [0, 450], fat: [0, 2] }
    Honey and agave: { energy: [240, 430], fat: [0, 3], sugar_share: 0.5 }
    Syrup and molasses: { energy: [0, 450], fat: [0, 5], sugar_floor: 15 }
  Baking:
    Flour and cornmeal: { energy: [250, 450], carbs: [50, 105] }
    Nut flours and powders: { energy: [280, 780], fat: [5, 75], carbs: [0, 68] }
    Shredded coconut: { energy: [330, 780], fat: [20, 75], protein: [0, 15] }
    Cake and muffin mixes: { energy: [220, 560], sugar_floor: 3, sodium_floor: 30 }
    Cookie and brownie mixes: { energy: [220, 580], sugar_floor: 3 }
    Bread and biscuit mixes: { energy: [250, 560] }
    Pancake and waffle mixes: { energy: [250, 560], sodium_floor: 30 }
    Breadcrumbs and coatings: { energy: [230, 500] }
    Cookie decorating kits: { energy: [255, 640], sugar_floor: 15 }
    Cookie dough: { energy: [300, 560], sugar_floor: 8 }
    Pie crusts and pastry dough: { energy: [220, 580], carbs: [25, 80] }
    Ice cream cones: { energy: [330, 520], carbs: [68, 100] }
    Pie filling and fruit topping: { energy: [25, 400], sugar_floor: 5.1 }
    Cocktail cherries: { energy: [90, 400], fat: [0, 2], sugar_floor: 15 }
    Frosting: { energy: [230, 600], sugar_floor: 23 }
    Sprinkles and decorations: { energy: [250, 640], carbs: [55, 110], protein: [0, 12], sugar_floor: 23 }
    Baking chocolate and chips: { energy: [280, 720], fat: [14, 62] }
    Cocoa powder: { energy: [170, 600], sugar: [0, 8], protein: [10, 40] }
    Leaveners and thickeners: { energy: [0, 450] }
    Extracts and colorings: { energy: [0, 600] }
  Seasonings:
    Salt: { energy: [0, 120], sodium: [15000, 45000] }
    Seasoning blends: { energy: [0, 650] }
    Herbs and spices: { energy: [0, 650], sodium: [0, 500] }
  Baby food:
    Baby purees and meals: { energy: [20, 160], sugar_floor: 0.5 }
    Baby snacks and cereal: { energy: [300, 540] }

# A name with one of these terms gets no category, so that a drug is never offered in place of a food.
non_food_terms: cbd, thc, melatonin, cough, throat drop, laxative

# Families of categories that share head nouns. Terms are separated by commas and have at most three
# words. Case, accents, plurals, punctuation and the words "and", "n", "of" and "the" are ignored.
#   nouns              Head nouns that select the family. A noun of two families tries both in order.
#   flavors            Head nouns that often name a flavor or an ingredient, and so yield to `nouns`.
#   never_subordinate  The nouns can be the head after a preposition: "chicken with rice soup".
#   rules              The first rule whose terms occur in the name and whose category fits the
#                      label wins. A rule without terms always applies. Its own `nouns` and
#                      `flavors` also select the family, and its `keywords` do not.
#   unless             Terms in the name that disable the rule, or every rule of the family.
#   final              The rule wins even when the label or the source's groups do not fit, as for
#                      a mix labeled as prepared.
families:
  # Phrases that contain a head noun but are not one.
  - nouns: sugar free, no sugar, zero sugar, added sugar, less sugar, low sugar, reduced sugar,
      no salt, added salt, salt free, salt vinegar, salt pepper, cookies cream, cookies creme,
      peaches cream, strawberries cream, sour cream onion, egg free, nut free, milk free, oil free,
      water added, natural juices, rib meat, cage free, whole grain, oil roasted, fresh water,
      cold water, party size, salad bar, no beans, trader joes, no marinade, peanut free, meat free,
      water product, cracker cuts, nacho slices, panko breaded, bread crumb topping, ice box
    rules: []

  # Dry mixes
  - nouns: mix
    rules:
      - category: Trail mix
        nouns: trail mix, trailmix, gorp, fruit nut mix, fruit nut medley, trail blend
      - category: Snack mixes
        nouns: snack mix, party mix, chex mix, pub mix, bombay mix, sesame sticks, cracker mix,
          munchies
      - category: Seasoning blends
        keywords: seasoning mix, spice mix, rub mix, marinade mix, dip mix, dressing mix, chili mix,
          guacamole mix, salsa mix, masala mix, brine mix, taco mix, pickle mix
        unless: soup
        final: true
      - category: Gravy and sauce mixes
        nouns: gravy granules
        keywords: gravy, sauce mix, jus mix, curry mix
        final: true
      - category: Soup mixes
        keywords: soup, chowder, bisque, stew mix, gumbo mix
      - category: Stuffing
        keywords: stuffing
      - category: Flour and cornmeal
        keywords: flour mix
      - category: Breadcrumbs and coatings
        keywords: breading, coating mix, batter mix, fry mix, tempura, breader, crab cake,
          salmon cake, tuna cake
      - category: Frosting
        keywords: frosting mix, icing mix
      - category: Pancake and waffle mixes
        keywords: pancake, waffle mix, flapjack mix, crepe mix, hotcake
        final: true
      - category: Cookie and brownie mixes
        keywords: cookie mix, brownie mix, bar mix, blondie mix, cookie baking, brownie baking
        final: true
      - category: Cake and muffin mixes
        keywords: cake mix, cupcake mix, muffin mix, quick bread, scone mix, donut mix, cake baking,
          muffin baking, banana bread, pumpkin bread, gingerbread mix, cobbler mix, crisp mix
        final: true
      - category: Pudding and gelatin mixes
        keywords: pudding, gelatin, dessert mix, flan, custard, mousse, filling mix, cheesecake mix,
          ice cream mix, topping mix, pie mix
      - category: Bread and biscuit mixes
        keywords: bread mix, biscuit mix, baking mix, cornbread, crust mix, dough mix, roll mix,
          hushpuppy, hush puppy, tortilla mix, wrap mix, breadstick, pizza, ball mix, dumpling mix,
          machine mix
      - category: Protein powder
        keywords: protein, whey, collagen, shake mix
      - category: Cocoa and latte mixes
        keywords: cocoa mix, hot chocolate, hot cocoa, cappuccino, latte, coffee mix, chai, mocha,
          chocolate drink, drinking chocolate, milk mix, coffee drink
      - category: Cocktail mixers
        nouns: mixer, grenadine, cocktail mix, cocktail syrup
        flavors: margarita, bloody mary, daiquiri
        keywords: colada mix, mojito mix, sour mix, martini, mule, old fashioned mix, tai mix
        unless: tea, unsweetened, drink mix
      - category: Fresh and frozen fruit
        keywords: smoothie mix, berry mix, fruit mix
      - category: Drink mixes
        nouns: drink powder, powder drink, powdered drink, beverage powder, drink sticks,
          juice powder
        keywords: drink, beverage, tea mix, lemonade, electrolyte, hydration, cider mix, smoothie
      - category: Rice and grain mixes
        keywords: rice mix, pilaf, risotto, jambalaya, couscous, quinoa mix, paella, vermicelli mix
      - category: Pasta and dinner mixes
        keywords: macaroni cheese, mac cheese, pasta, dinner mix, noodle, falafel
      - category: Instant potatoes
        keywords: potato, latke
  - nouns: baking kit, cake kit, cupcake kit, brownie kit
    rules:
      - category: Cookie and brownie mixes
        keywords: cookie, brownie, bar
      - category: Pancake and waffle mixes
        keywords: pancake, waffle
      - category: Bread and biscuit mixes
        keywords: bread, biscuit
      - category: Cake and muffin mixes
        keywords: cake, cupcake, muffin, dessert, chocolate, cinnamon, lemon, vanilla
  - flavors: mix, medley, blend
    unless: frozen, drink, powder
    rules:
      - category: Mixed and other nuts
        keywords: nut mix, nut blend, nut medley
      - category: Trail mix
        keywords: trail, nut, almond, cashew, cranberry, raisin, mountain, energy, omega,
          antioxidant, hiker, student, nutty, peanut, fruit, tropical, berry, salty
      - category: Snack mixes
        keywords: snack

  # Drinks
  - nouns: water enhancer, enhancer, drink enhancer, water drops, flavor drops, cordial,
      drink concentrate, tea concentrate, fruit squash, orange squash, strength squash,
      blackcurrant squash, lemon squash
    rules:
      - category: Drink mixes
  - nouns: soda, cola, soft drink, root beer, ginger ale, gingerale, ginger beer, birch beer,
      rootbeer, soda pop, tonic water, sarsaparilla, pepsi, coke, dr pepper, sprite, fanta,
      mountain dew, mtn dew, ginger brew, malta, malt beverage, fresca
    rules:
      - category: Water
        nouns: club soda, soda water
      - category: Soda
  - nouns: drink, beverage, refresher, cooler, agua fresca, elixir, tonic, superdrink
    flavors: punch, nectar, cocktail
    rules:
      - category: Energy drinks
        nouns: energy drink, energy shot, energy supplement
        keywords: energy
      - category: Sports drinks
        nouns: thirst quencher, gatorade, powerade, electrolyte solution
        keywords: sport, electrolyte, hydration, isotonic, superdrink
      - category: Yogurt drinks and buttermilk
        keywords: yogurt, yoghurt, kefir, cultured dairy, dairy drink
      - category: Protein shakes
        keywords: protein, nutritional, nutrition, meal replacement
      - category: Coffee drinks
        keywords: coffee, espresso, latte, mocha, cappuccino, cold brew
      - category: Kombucha and tonics
        nouns: kombucha, switchel, kvass, drinking vinegar, water kefir
        keywords: vinegar, probiotic
      - category: Iced tea
        keywords: tea, yerba mate, chai, matcha
      - category: Coconut water
        keywords: coconut water, coconut juice
      - category: Plant-based milk
        keywords: almond, almondmilk, soy, soya, soymilk, oat, oatmilk, rice, cashew, hemp,
          coconutmilk, coconut milk, non dairy, dairy free, plant based, flax, macadamia, horchata
      - category: Flavored milk and eggnog
        keywords: milk, chocolate, dairy
      - category: Water
        keywords: sparkling water, seltzer, carbonated water, water
      - category: Fruit drinks and lemonade
        nouns: lemonade, limeade
      - category: Soda
        keywords: soda, carbonated, sparkling, cola, diet tonic
      - category: Fruit juice and smoothies
        keywords: smoothie
      - category: Fruit drinks and lemonade
      - category: Juice concentrate
        keywords: frozen
      - category: Protein powder
      - category: Drink mixes
  - nouns: seltzer, sparkling water, spring water, mineral water, drinking water, purified water
    flavors: water
    rules:
      - category: Coconut water
        nouns: coconut water, coconut juice, maple water
      - category: Water
  - nouns: juice, cider, juice blend
    flavors: shot
    rules:
      - category: Lemon and lime juice
        keywords: lemon, lime
        unless: drink, beverage, apple, cucumber, celery, kale, ginger, vegetable, green, cayenne,
          shot, water, sparkling, lemonade, tea, spinach
      - category: Beer, wine and spirits
        keywords: hard apple
      - category: Coconut water
        keywords: coconut water, coconut juice
      - category: Broth and stock
        keywords: clam juice
      - category: Cocktail mixers
        keywords: olive juice, pickle juice
      - category: Kombucha and tonics
        keywords: shot, shooter, kombucha, vinegar, tonic
      - category: Vegetable juice
        keywords: vegetable, tomato, carrot, celery, beet, kale, cucumber, spinach, green juice,
          veggie, wheatgrass
      - category: Fruit drinks and lemonade
        keywords: cocktail, drink, diet, light, aloe, beverage, nectar
      - category: Fruit juice and smoothies
      - category: Fruit drinks and lemonade
        keywords: zero, low calorie, unsweetened, sugar free, infusion, infused
      - category: Juice concentrate
        nouns: frozen concentrate, juice concentrate, fruit concentrate
        keywords: concentrate, concentrated, frozen
  - nouns: smoothie, shake, milkshake
    rules:
      - category: Protein shakes
        keywords: protein, nutrition, nutritional, meal, keto, energy
      - category: Yogurt drinks and buttermilk
        keywords: yogurt, kefir, dairy drink
      - category: Fruit juice and smoothies
        keywords: smoothie
      - category: Flavored milk and eggnog
        keywords: milk, milkshake, dairy
      - category: Protein shakes
      - category: Protein powder
  - nouns: protein powder, whey, whey protein, protein isolate, collagen peptides, meal replacement,
      protein supplement
    unless: mushroom powder
    rules:
      - category: Protein powder
      - category: Protein shakes
  - flavors: beer, wine, lager, ale, stout, vodka, gin, whisky, whiskey, rum, liqueur, prosecco,
      hard cider, hard seltzer
    unless: ginger, root, birch, soda
    rules:
      - category: Beer, wine and spirits

  # Coffee and tea
  - nouns: tea, yerba mate, tisane
    flavors: chai, matcha, rooibos
    rules:
      - category: Kombucha and tonics
        keywords: kombucha
        unless: bag
      - category: Drink mixes
        keywords: mix
      - category: Tea bags and leaves
        nouns: tea bag, teabag
        keywords: bag, sachet, loose, pod, k cup, powder
      - category: Iced tea
      - category: Tea bags and leaves
      - category: Drink mixes
  - nouns: cold brew, iced coffee, frappuccino
    flavors: coffee, latte, espresso, cappuccino, macchiato, mocha
    rules:
      - category: Ground and instant coffee
        keywords: ground, instant, pod, whole bean, k cup, capsule
      - category: Coffee drinks
      - category: Drink mixes
        keywords: concentrate
      - category: Ground and instant coffee
        keywords: coffee
      - category: Cocoa and latte mixes
        keywords: instant, pod, k cup, powder, sachet, packet, latte, cappuccino, coffee
  - nouns: hot cocoa, hot chocolate, drinking chocolate, sipping chocolate, malted milk powder
    rules:
      - category: Cocoa and latte mixes
  - nouns: cocoa powder, cacao powder, baking cocoa
    flavors: cocoa
    rules:
      - category: Cocoa powder
      - category: Cocoa and latte mixes
        keywords: powder, instant

  # Milk and dairy
  - nouns: creamer, coffee whitener
    rules:
      - category: Coffee creamer
        unless: powder, powdered
      - category: Powdered creamer
  - nouns: eggnog, nog
    rules:
      - category: Flavored milk and eggnog
  - nouns: milk alternative, milk substitute
    flavors: milk
    rules:
      - category: Condensed milk
        keywords: condensed
      - category: Evaporated milk
        keywords: evaporated
      - category: Plant-based milk
        nouns: almondmilk, soymilk, oatmilk, coconutmilk, cashewmilk, flaxmilk, hempmilk, ricemilk,
          mylk
        keywords: almond, soy, soya, oat, coconut, cashew, rice, hemp, flax, macadamia, plant,
          non dairy, dairy free, pea, nut, walnut, pistachio milk, hazelnut milk
      - category: Coconut milk and cream
        nouns: cream coconut
        flavors: coconut cream
        keywords: coconut, coconutmilk
      - category: Yogurt drinks and buttermilk
        flavors: buttermilk
        keywords: cultured, fermented
      - category: Protein shakes
        keywords: protein shake, protein drink, protein beverage, plus protein
      - category: Flavored milk and eggnog
        keywords: chocolate, strawberry, vanilla, banana, flavored, flavoured, coffee, choco, cocoa,
          mocha, caramel, cookie, orange, maple, cinnamon, mint, pumpkin, horchata, berry, mango,
          honey
      - category: Powdered milk
        nouns: milk powder, dry milk, powdered milk
        keywords: dry, powder, powdered, dried, instant
      - category: Dairy milk
  - nouns: yogurt, yoghurt, yogourt, yog, fromage frais, yogurt alternative
    flavors: parfait
    never_subordinate: true
    rules:
      - category: Ice cream
        nouns: frozen yogurt bar
        keywords: frozen
      - category: Yogurt drinks and buttermilk
        nouns: kefir, lassi, ayran
        keywords: drink, drinkable, smoothie
      - category: Plant-based yogurt
        keywords: &dairy_free non dairy, nondairy, dairy free, vegan, plant, alternative,
          almondmilk, coconutmilk, oatmilk, soymilk, cashewmilk, almond milk, coconut milk,
          oat milk, cashew milk, soy, soya, cashew yogurt, oat yogurt, plain almond
      - category: Greek yogurt
        nouns: skyr, quark
        keywords: greek, icelandic, strained
      - category: Yogurt
  - nouns: whipped topping, whipped cream, dairy topping, whip topping, whipped light cream,
      squirty cream
    rules:
      - category: Whipped topping
  - flavors: cream
    unless: ready to drink
    rules:
      - category: Mascarpone and clotted cream
        flavors: clotted cream, devon cream
      - category: Sour cream
        nouns: creme fraiche, crema, labneh, labne
        flavors: sour cream, soured cream
      - category: Cream and half and half
        flavors: half half
      - category: Whipped topping
        keywords: whipped, topping, aerosol
      - category: Cream and half and half

  # Frozen desserts
  - nouns: ice cream, icecream, gelato, frozen dessert, dairy dessert, frozen custard,
      ice cream bar, ice cream sandwich, ice cream cake, ice cream cone, frozen dessert bar,
      dairy dessert bar, gelato bar, kulfi, helado
    flavors: sundae
    never_subordinate: true
    rules:
      - category: Ice cream cones
        nouns: sugar cone, waffle cone, waffle bowl, cake cone, cake cup
        keywords: cream cone, cream cup
        unless: vanilla, chocolate, strawberry, sundae
      - category: Ice cream
        keywords: yogurt
      - category: Sorbet and ice pops
        nouns: ice pop, popsicle, freezer pop, fruit pop, ice lolly, freeze pop, ice bar, paleta,
          frozen fruit bar, freezer bar, sorbet, sorbetto, sherbet, italian ice, water ice
        keywords: fruit bar, juice bar, sorbet bar
      - category: Ice cream
        keywords: *dairy_free
      - category: Ice cream bars and sandwiches
        keywords: cream bar, dessert bar, fudge bar, gelato bar, sandwich, cone, mochi
        unless: sandwich cookie
      - category: Sorbet and ice pops
        keywords: pop, lolly, slush
      - category: Ice cream bars and sandwiches
        keywords: bar, pop, stick, bonbon
      - category: Ice cream

  # Cheese
  - flavors: cheese, queso, fromage, cheese bar, cheese product, cheese food, cheese snack, cheeze
    rules:
      - category: Plant-based cheese
        keywords: *dairy_free
      - category: Cottage cheese and ricotta
        nouns: cottage cheese
        keywords: cottage
        final: true
      - category: Cream cheese and spreads
        nouns: cream cheese spread
        flavors: cream cheese, neufchatel, soft cheese
        unless: mascarpone, brie, camembert, semi soft
      - category: Mascarpone and clotted cream
        flavors: mascarpone
      - category: Cottage cheese and ricotta
        flavors: ricotta, requeson
        keywords: farmer, twarog, fromage blanc, quark
      - category: Cream cheese and spreads
        nouns: cheese spread, cheddar spread, pimento spread, cheese ball, fondue
        keywords: spread, spreadable, pimento, cold pack, pub cheese
      - category: American cheese
        keywords: american, singles, process, processed, cheese product, cheese food, imitation
      - category: Feta, goat and blue cheese
        flavors: gorgonzola, stilton, roquefort, feta, chevre
        keywords: blue, bleu, goat
      - category: Brie and soft cheese
        flavors: brie, camembert, taleggio
        keywords: soft ripened, triple creme, triple cream
      - category: Hard cheese
        flavors: cheddar, colby, jack, monterey jack, pepper jack, gouda, provolone, havarti,
          muenster, edam, manchego, fontina, red leicester, gloucester, wensleydale
      - category: Mozzarella and fresh cheese
        flavors: mozzarella, burrata, bocconcini, ciliegine
        keywords: string, oaxaca
      - category: Hard cheese
        flavors: emmental, emmentaler, gruyere, jarlsberg, comte
        keywords: swiss
      - category: Parmesan and grating cheese
        flavors: parmesan, parmigiano, romano, pecorino, asiago, grana padano, cotija
      - category: Mozzarella and fresh cheese
        flavors: paneer, halloumi
        keywords: fresco, panela, blanco, grilling, freir
      - category: Hard cheese
      - category: Plant-based cheese
        keywords: style slices, style shreds, style block, mozzarella style, cheddar style
      - category: Cream cheese and spreads
        keywords: cream, creamy, whipped, ball, log, wedge
      - category: Savory dips
        keywords: queso
      - category: Pork rinds and cheese crisps
        keywords: baked, crunchy, crisp, snack, bite
      - category: Appetizers
        keywords: breaded, battered, fried, mozzarella sticks

  # Eggs
  - nouns: omelet, omelette, frittata, quiche, egg bite, scramble, egg white bite, deviled egg,
      scotch egg, egg patty
    rules:
      - category: Egg dishes and breakfast bowls
  - flavors: egg
    rules:
      - category: Eggs

  # Cereal and bars
  - nouns: bar, macrobar, flapjack, energy bite, protein bite, protein ball, energy ball,
      granola bite, oat bite, krispies treats, nut bite, marshmallow treat, crispy treat,
      marshmallow square, rice treat
    unless: frozen, ice cream
    never_subordinate: true
    rules:
      - category: Jerky and meat sticks
        keywords: beef, chicken, bison, venison, turkey, pork
      - category: Fruit snacks
        keywords: fruit snack, energy chew, gummy
      - category: Protein bars
        keywords: protein, meal, whey, yogurt bar
      - category: Granola bars
        keywords: granola, cereal, oat, oatmeal, grain, breakfast, muesli
      - category: Fruit and nut bars
        keywords: nut, fruit, almond, cashew, date, seed, veggie, pecan, coconut, sesame
        unless: confection
      - category: Granola bars
        unless: confection
      - category: Protein bars
        unless: confection
  - nouns: grits, polenta
    unless: shrimp, sausage
    rules:
      - category: Oatmeal and hot cereal
      - category: Cooked rice and grains
  - nouns: oatmeal, porridge, hot cereal, farina, oat bran, cream wheat, wheat hot cereal
    flavors: oats
    rules:
      - category: Oatmeal and hot cereal
      - category: Prepared oatmeal
  - nouns: cereal, wheat flakes, corn flakes, cornflakes, bran flakes, raisin bran, shredded wheat,
      cheerios
    rules:
      - category: Baby snacks and cereal
        keywords: baby, infant, toddler
      - category: Granola and muesli
        nouns: granola, muesli, grainola
      - category: Oatmeal and hot cereal
        keywords: hot, instant, steel cut, rolled, creamy, farina, bulgur, cracked, grits, cooking,
          porridge
      - category: Cold cereal

  # Bread
  - nouns: bread, loaf, loaves, bloomer
    flavors: toast, brioche, challah, pumpernickel, rye, wholemeal, granary
    unless: french toast
    rules:
      - category: Crusty and garlic bread
        nouns: garlic knot, breadstick, bread stick, texas toast, garlic toast
        keywords: garlic bread, cheese bread, garlic baguette, cheesy bread
      - category: Biscuits and cornbread
        nouns: cornbread, corn bread
      - category: Cakes and brownies
        keywords: banana, pumpkin bread, zucchini, cake, lemon, gingerbread, pumpkin loaf
      - category: Flatbreads
        nouns: flatbread, flat bread, pita, pitta, naan, lavash, roti, paratha, chapati,
          pocket bread
        keywords: pocket
        unless: meal
      - category: Crusty and garlic bread
        nouns: baguette, ciabatta, focaccia, boule, batard
        flavors: sourdough
        keywords: french, artisan, rustic, pane, tuscan
      - category: Sandwich bread
      - category: Cookies
        keywords: mandel
      - category: Crispbread and rice cakes
        keywords: toast, breadstick, flatbread, crisp, bread stick
  - nouns: tortilla, wrap, arepa
    rules:
      - category: Breakfast sandwiches
        keywords: breakfast, egg cheese, sausage
      - category: Sandwiches and wraps
        keywords: &fillings prepared sandwich, chicken, turkey, ham, beef, tuna, bacon, steak, pork,
          salami, pepperoni, club, falafel, salad, hummus, blt, duck, meatball, sausage, pastrami,
          salmon
      - category: Tortillas and taco shells
  - nouns: taco shell, tostada, taco bowl, taco dinner kit, taco kit
    rules:
      - category: Tortillas and taco shells
      - category: Burritos and Mexican meals
        keywords: kit
  - nouns: bun, roll, bap, yorkshire pudding, hoagie roll
    rules:
      - category: Sushi
        keywords: sushi, california, tuna, salmon, tempura, avocado, eel, shrimp, crab, dragon,
          rainbow
      - category: Sweet rolls and pastries
        keywords: cinnamon, honey bun, sticky, icing, iced, glazed, cross bun, pecan, orange,
          danish, chocolate, caramel
      - category: Cakes and brownies
        keywords: swiss roll, cake, creme, pumpkin roll, jelly roll
      - category: Croissants
        keywords: crescent, croissant
      - category: Buns and rolls
        keywords: hot dog, hamburger, steak roll, club roll, sausage bun, dinner roll,
          sandwich roll, sub roll, bakery bread
      - category: Sandwiches and wraps
        keywords: *fillings
      - category: Buns and rolls
  - nouns: bagel, croissant, english muffin, crumpet, bialy, crescent
    never_subordinate: true
    rules:
      - category: Breakfast sandwiches
        keywords: &breakfast_fillings sausage, bacon, egg cheese, egg white, ham egg
      - category: Sandwiches and wraps
        keywords: *fillings
      - category: Pizza
        keywords: pizza
      - category: Bagels and English muffins
        keywords: bagel, bialy, english muffin, crumpet
      - category: Croissants
        keywords: croissant, crescent
  - nouns: biscuit
    rules:
      - category: Breakfast sandwiches
        keywords: sausage, bacon, egg, chicken, ham
      - category: Biscuits and cornbread
        keywords: buttermilk, flaky, homestyle, southern, jumbo, dough, butter, cheddar, texas,
          frozen, garlic
      - category: Crackers
        keywords: cheese, cheddar, water biscuit, savoury, cracker, soda
      - category: Cold cereal
        keywords: cereal, wheat biscuit
      - category: Cookies
      - category: Biscuits and cornbread
  - nouns: crouton, salad topping, salad topper, fried onions, crispy onions, bacon bits,
      wonton strips, salad toppins, salad fixins
    unless: meal
    rules:
      - category: Trail mix
        keywords: cranberry, cherry, fruit
      - category: Mixed and other nuts
        keywords: almond, sunflower, pecan, walnut, seed, pepita
      - category: Croutons and salad toppings

  # Cakes, pastries and cookies
  - nouns: cheesecake, cheese cake
    rules:
      - category: Cheesecake
  - nouns: cake, torte, gateau, panettone, pandoro, stollen, shortcake, fruitcake, tiramisu, bundt,
      sponge, babka, yule log, cake bar, poundcake, sponge pudding, christmas pudding,
      toffee pudding, bread pudding, cupcake, snack cake, whoopie pie, cake pop, petit four,
      madeleine
    unless: protein
    rules:
      - category: Ice cream cones
        keywords: cone, ice cream cup
      - category: Flour and cornmeal
        keywords: rising
      - category: Cakes and brownies
  - nouns: brownie, blondie
    unless: mix
    rules:
      - category: Cakes and brownies
  - nouns: donut, doughnut, paczki, cruller, apple fritter, beignet, donette
    rules:
      - category: Donuts
  - nouns: muffin
    rules:
      - category: Breakfast sandwiches
        keywords: *breakfast_fillings
      - category: Bagels and English muffins
        keywords: english, toasting, sourdough, fork
      - category: Muffins
  - nouns: sausage roll
    rules:
      - category: Buns and rolls
        keywords: bakery bread
      - category: Savory pies
  - nouns: pie, tart, cobbler, tartlet, galette, crostata, apple crisp, apple crumble
    rules:
      - category: Savory pies
        nouns: pot pie, pasty, shepherds pie
        keywords: &savory_fillings chicken, beef, steak, pork, turkey, meat, spinach, fish, cottage,
          lamb, onion, mushroom, ham, sausage, bacon, vegetable, feta, tomato, cheddar, savory,
          savoury, cheese spiral, burek
      - category: Sweet pies
  - nouns: pastry, danish, strudel, turnover, scone, eclair, baklava, cannoli, kringle, rugelach,
      cream puff, bear claw, palmier, concha, pain au chocolat, profiterole, viennoiserie,
      pan dulce, churro
    rules:
      - category: Dumplings and egg rolls
        keywords: pierogi, pierogy
      - category: Croissants
        keywords: croissant
      - category: Savory pies
        keywords: *savory_fillings
      - category: Toaster pastries
        nouns: pop tart, toaster tart
        keywords: toaster
      - category: Sweet rolls and pastries
  - nouns: pancake, waffle, french toast, crepe, blintz, hotcake
    unless: mix
    rules:
      - category: Breakfast sandwiches
        keywords: *breakfast_fillings
      - category: Pancakes and waffles
  - nouns: cookie dough, brownie dough
    rules:
      - category: Cookie dough
  - nouns: cookie, shortbread, macaroon, macaron, biscotti, meringue, gingersnap, ginger snap,
      stroopwafel, wafel, pizzelle, ladyfinger, lady finger, digestives, cookie bar, fig bar,
      amaretti, custard cream, bourbon cream, ginger nut, wafer, wafer roll, wafer bar,
      sandwich creme, cookie sandwich
    flavors: gingerbread, snickerdoodle
    rules:
      - category: Cookie decorating kits
        nouns: cookie kit, house kit
      - category: Baby snacks and cereal
        keywords: teether, teething, toddler, infant
      - category: Cookie dough
        keywords: dough, ready to bake
      - category: Cookies

  # Crackers and snacks
  - nouns: rice cake, corn cake, rice roller, popcorn cake, corn thins
    rules:
      - category: Crispbread and rice cakes
  - nouns: cracker, saltine, oatcake, cracker sandwich, cracker chip, cracker crisp, taralli
    rules:
      - category: Cookies
        flavors: graham
        keywords: animal
      - category: Ice cream cones
        keywords: cone, cup
        unless: cheese, cheddar
      - category: Crispbread and rice cakes
        nouns: crispbread, crisp bread, matzo, matzah, melba toast, rusk, crostini, grissini,
          bruschette, flour wafer, oblea
        keywords: puffed cake
      - category: Crackers
  - nouns: pork rind, pork skin, chicharron, chicharrones, cracklin, crackling, pork scratchings
    rules:
      - category: Pork rinds and cheese crisps
  - nouns: baking chip, morsel, baking chocolate, baking bar, melting wafer, candy melts,
      candy coating, cacao nibs, almond bark, baking chunk, candy wafer, butterscotch chip,
      peanut butter chip, baking wafer, baking square, unsweetened chocolate
    flavors: chocolate chip, choc chip, chocolate chunk
    rules:
      - category: Baking chocolate and chips
  - nouns: chip, crisps, veggie straws, veggie sticks, potato sticks, tortilla strips, totopos,
      tortilla rounds, poppadom, papadum, tostones, plantain strips
    unless: confection
    rules:
      - category: Pork rinds and cheese crisps
        keywords: cheese, parmesan, cheddar
        unless: &starches potato, tortilla, corn, onion, flavored, flavour, veggie, rice, puff
      - category: Pretzels
        keywords: pretzel
      - category: Seaweed snacks
        keywords: seaweed
      - category: Tortilla chips
        keywords: tortilla, corn, totopos, nacho chip, cantina, restaurant style
      - category: Vegetable and grain chips
        keywords: sweet potato, veggie, vegetable, pita, bagel, plantain, tostones, kale, bean,
          lentil, pea, chickpea, hummus, beet, cassava, yuca, taro, rice, quinoa, multigrain,
          protein, carrot, mushroom, cauliflower, grain, poppadom, papadum, okra, broccoli, soy,
          sorghum
      - category: Potato chips
        keywords: potato, kettle
      - category: Fruit chips
        keywords: apple, banana, coconut, fruit, mango, pineapple, strawberry, pear, jackfruit,
          peach, orange
      - category: Crackers
        keywords: cracker, wheat, flatbread, cranberry, raisin, fig, seed, almond, oat
      - category: Cookies
        keywords: cookie, brownie, cinnamon, waffle, butter crisp, chocolate crisp
      - category: Baking chocolate and chips
        keywords: chocolate
        unless: crisp
      - category: Potato chips
        unless: chocolate
      - category: Fries and hash browns
        keywords: oven chips, frozen, chunky chips, home chips, steak cut, straight cut,
          triple cooked, crinkle cut
        unless: crisps, potato chips, salty
  - nouns: pretzel
    rules:
      - category: Coated nuts, fruit and pretzels
        keywords: &coatings chocolate, yogurt, chocolatey, chocolaty, yoghurt, choc, candy coated,
          jordan, carob, creme, fudge
      - category: Appetizers
        keywords: soft, frozen
      - category: Pretzels
  - nouns: popcorn, kettle corn, caramel corn, popping corn, pop corn, kettlecorn, cheese corn,
      popped corn, unpopped corn
    rules:
      - category: Popcorn kernels
        keywords: kernel, popping corn
      - category: Popcorn
        keywords: butter, buttery, salt, salted, sweet, cheese, cheddar, caramel, toffee, chocolate,
          kettle, microwave, flavored, popped
      - category: Popcorn kernels
      - category: Popcorn
  - nouns: seaweed, nori, seaweed snack, laver
    rules:
      - category: Seaweed snacks
  - nouns: jerky, biltong, carne seca, kippered beef
    rules:
      - category: Jerky and meat sticks
  - nouns: meat stick, beef stick, snack stick, turkey stick, sausage stick, pepperoni stick,
      pork stick, meat snack, salami stick, venison stick, meat bar
    rules:
      - category: Jerky and meat sticks
  - nouns: snack pack, snack tray, snack kit, lunch kit, snacker, lunchables, snack box,
      protein pack, party tray, cracker stackers
    rules:
      - category: Snack packs
  - nouns: cheese puff, cheese curl, cheese ball, corn snack, corn puff, puffcorn, puff corn,
      corn stick
    flavors: snack, puff, curl, straws, stix
    rules:
      - category: Baby snacks and cereal
        keywords: baby, toddler
      - category: Pork rinds and cheese crisps
        keywords: cheese, cheddar, parmesan
        unless: *starches
      - category: Roasted beans and corn
        keywords: chickpea, edamame, soybean, fava, broad bean, roasted corn, toasted corn, corn nuts, kernel
      - category: Vegetable and grain chips
        keywords: veggie, vegetable, pea, lentil, multigrain, plantain, okra
      - category: Jerky and meat sticks
        keywords: beef, pork, turkey, steak, meat, sausage, venison, bison, brisket, salami,
          chicken bite
      - category: Snack mixes
        keywords: mix, medley, blend
      - category: Puffed snacks
        keywords: puff, puffed, puffcorn, curl, corn, cheese, cheddar, potato, rice, wheat, ring,
          onion, fries, salty

  # Nuts and seeds
  - nouns: nut butter, peanut spread, almond spread, peanut butter spread, seed butter,
      sunflower butter, hazelnut butter, walnut butter, pecan butter, coconut butter, sunbutter,
      macadamia butter, pistachio butter, peanut powder, peanut butter powder
    flavors: peanut butter, almond butter, cashew butter
    unless: halves
    rules:
      - category: Nut and seed butters
        unless: powder, powdered
      - category: Nut flours and powders
        keywords: powder, powdered, flour
      - category: Chocolate and cookie spreads
        keywords: chocolate, cocoa
      - category: Nut and seed butters
  - flavors: nut, soynut, macadamia, hazelnut, filbert, pignoli
    unless: powder
    rules:
      - category: Coated nuts, fruit and pretzels
        keywords: *coatings
      - category: Trail mix
        keywords: cranberry, raisin, fruit, trail, berry, cherry
      - category: Mixed and other nuts
        keywords: mixed, mix
      - category: Cashews
        flavors: cashew
      - category: Almonds
        flavors: almond
      - category: Mixed and other nuts
        flavors: pistachio, walnut, pecan
      - category: Peanuts
        flavors: peanut, cacahuate
      - category: Mixed and other nuts
  - flavors: chestnut
    rules:
      - category: Other vegetables
  - flavors: seed
    rules:
      - category: Sunflower and pumpkin seeds
        flavors: pepita, sunflower kernel, sunflower
        keywords: sunflower, pumpkin, watermelon
      - category: Chia, flax and hemp seeds
        nouns: flaxseed meal, flax meal
        flavors: chia, flax, flaxseed, linseed, hemp heart, hempseed
        keywords: hemp, sesame

  # Candy and chocolate
  - nouns: chocolate bar, candy bar, truffle bar, peanut butter cup, butter cup, bonbon, bon bon,
      chocolate egg, easter egg, peppermint patty, mint patty
    flavors: chocolate, truffle, praline, bark, cacao, chocolat, choc
    rules:
      - category: Cocoa powder
        keywords: powder
      - category: Coated nuts, fruit and pretzels
        keywords: covered almond, covered raisin, covered peanut, covered pretzel, covered cashew,
          espresso bean, coffee bean, bridge mix
      - category: Chocolate candy
        keywords: truffle, cup, caramel, assorted, assortment, filled, candy, praline, bonbon,
          cluster, collection, creme, nougat, patty, covered, cordial, wafer, marshmallow, filling
      - category: Dark chocolate
        keywords: dark, bittersweet, cacao, noir
      - category: Milk and white chocolate
        keywords: milk, white
      - category: Chocolate candy
  - nouns: gum, gumball, bubblegum
    rules:
      - category: Chewing gum
  - nouns: breath mint, buttermint
    flavors: mint, peppermint
    rules:
      - category: Mints
  - nouns: fruit snack, fruit flavored snack, energy chew, fruit strip, fruit leather, fruit roll,
      fruit twist
    rules:
      - category: Fruit snacks
  - nouns: candy, confection, confectionery
    rules:
      - category: Hard and novelty candy
        nouns: lollipop, lolly, sucker, candy cane, jawbreaker, lozenge, lollypop
        keywords: hard, pop, cane, disc, barrel, starlight, rock candy
      - category: Gummy and chewy candy
        nouns: gummy, gummi, jelly bean, jelly egg, sour belt, licorice, liquorice, taffy, gum drop,
          gumdrop, candy corn, wine gum, fruit chew, jellybean, spice drop, turkish delight,
          pastille, jelly baby, bird egg
        keywords: chewy, chew, jelly, worm, bear, slice, belt, twist, straw, juju
      - category: Chocolate candy
        keywords: chocolate, chocolatey, chocolaty, truffle, peanut butter
      - category: Marshmallows
        flavors: marshmallow, mallow
      - category: Caramels, toffee and fudge
        nouns: brittle, halva, halvah, marzipan, turron
        flavors: caramel, toffee, fudge, nougat
      - category: Mints
        keywords: mint, peppermint
      - category: Hard and novelty candy
      - category: Caramels, toffee and fudge
        keywords: taffy, chew, chewy, milk, coconut, sesame, peanut
      - category: Chocolate candy
        keywords: confection

  # Desserts
  - nouns: pudding, flan, mousse, creme brulee, panna cotta, trifle, pudding snack
    flavors: custard, dessert
    rules:
      - category: Gelatin cups
        keywords: gelatin, gel, jelly
      - category: Pudding and gelatin mixes
        nouns: pudding pie filling
        keywords: instant, cook serve
        final: true
      - category: Pudding
      - category: Pudding and gelatin mixes
        keywords: pudding, flan, custard, gelatin, gel
  - nouns: gelatin, gelatine, jell o, gelatina, gelatin snack, gelatin dessert, jell dessert
    flavors: gel
    rules:
      - category: Gelatin cups
      - category: Pudding and gelatin mixes

  # Soup
  - nouns: broth, bonebroth, stock, bouillon, consomme, soup base, chicken base, beef base, vegetable base,
      stock cube
    unless: meal, bowl
    rules:
      - category: Bouillon
        keywords: bouillon, cube, base, concentrate, granule, powder, stock pot
        final: true
      - category: Broth and stock
      - category: Bouillon
        unless: rice, noodle, dumpling
  - nouns: soup, gazpacho, minestrone, borscht, sopa
    never_subordinate: true
    rules:
      - category: Instant noodles
        keywords: ramen, noodle soup, instant noodle, udon, instant lunch
      - category: Soup mixes
        keywords: mix
        final: true
      - category: Broth and stock
        keywords: broth
        unless: noodle, rice, vegetable, bean, meatball, pasta
      - category: Creamy soup and chowder
        nouns: chowder, bisque
        flavors: cream of mushroom, cream of chicken
        keywords: cream, creamy, cheddar, cheese, baked potato
      - category: Meat and noodle soup
        nouns: gumbo, pho, menudo, pozole
        keywords: chicken, beef, noodle, turkey, sausage, meatball, wedding, steak, burger, wonton,
          ramen
      - category: Vegetable and bean soup
      - category: Broth and stock
      - category: Soup mixes
  - nouns: stew, chili con carne, chilli con carne
    flavors: chili
    rules:
      - category: Chili and stew

  # Pasta, rice and grains
  - nouns: macaroni cheese, mac cheese, shells cheese, shells cheddar, mac cheddar,
      macaroni cheese dinner, shells white cheddar, mac cheese dinner, shells cheese dinner
    flavors: mac
    rules:
      - category: Pasta and dinner mixes
        keywords: dinner, mix, box
      - category: Pasta meals
      - category: Pasta and dinner mixes
  - nouns: ravioli, tortellini, tortelloni, agnolotti, girasoli, cappelletti, sacchetti, raviolini
    rules:
      - category: Pasta meals
        keywords: sauce, meal
      - category: Filled pasta
      - category: Pasta meals
  - nouns: pasta, macaroni, spaghetti, penne, rotini, rigatoni, fusilli, linguine, linguini,
      fettuccine, fettuccini, fettucine, lasagna, lasagne, orzo, ziti, farfalle, tagliatelle,
      pappardelle, angel hair, capellini, elbows, gemelli, orecchiette, bucatini, cavatappi,
      ditalini, vermicelli, fideo, manicotti, cannelloni, gnocchi, cavatelli, spaetzle, egg noodle,
      mostaccioli, conchiglie, stuffed shells, lasagna noodle, noodle product
    rules:
      - category: Other vegetables
        keywords: &vegetable_noodles shirataki, konjac, zucchini, palm, kelp, squash, veggie, spiral
      - category: Pasta meals
        keywords: sauce, meatball, chicken, beef, alfredo, bolognese, cheese, meat, carbonara
      - category: Pasta meals
        keywords: meal
        unless: gnocchi, cavatelli, egg noodle, couscous, vermicelli
      - category: Asian noodles
        keywords: rice vermicelli, bean vermicelli, udon, soba, asian, somen
      - category: Fresh pasta and gnocchi
        keywords: fresh, gnocchi, cooked
      - category: Dry pasta
      - category: Fresh pasta and gnocchi
      - category: Rice and grain mixes
        keywords: quinoa blend, couscous, pilaf
      - category: Pasta and dinner mixes
      - category: Pasta meals
  - nouns: noodle, ramen, udon, soba, yakisoba, rice stick, bean thread, shirataki, ramyun, wrapper,
      egg roll wrap, wonton wrap, won ton wrap, rice paper
    rules:
      - category: Other vegetables
        keywords: *vegetable_noodles
      - category: Instant noodles
        keywords: instant, ramen, flavor, flavour, chicken, beef, cup, bowl, spicy, yakisoba, shrimp
      - category: Rice and noodle meals
        keywords: sauce, meal, chicken, beef, bowl, shrimp, vegetable, teriyaki, flavor, pork, tuna,
          turkey
      - category: Pasta and dinner mixes
        keywords: sauce
      - category: Dry pasta
        keywords: egg noodle, wide, kluski, homestyle
      - category: Asian noodles
      - category: Other vegetables
        keywords: plant based, yam, tofu
  - nouns: risotto, pilaf, basmati, fried rice
    flavors: rice, arroz
    rules:
      - category: Rice and noodle meals
        keywords: meal, fried rice, risotto, beef, shrimp, pork, sausage, curry, with chicken,
          chicken with
      - category: Dry rice
      - category: Rice and grain mixes
      - category: Cooked rice and grains
      - category: Rice and noodle meals
  - nouns: couscous, cous cous, wheat berries, rye berries, spelt berries, kamut berries,
      triticale berries, wheat germ, wheat bran, groats
    flavors: quinoa, barley, farro, bulgur, millet, buckwheat, freekeh, amaranth, spelt, sorghum,
      teff, kasha
    rules:
      - category: Quinoa and whole grains
      - category: Rice and grain mixes
      - category: Cooked rice and grains
  - nouns: stuffing, cornbread dressing
    unless: meal
    rules:
      - category: Stuffing

  # Meals
  - nouns: pizza crust, pizza dough, pizza base, pizza shell
    rules:
      - category: Pizza crusts
  - nouns: pizza
    never_subordinate: true
    rules:
      - category: Pizza crusts
        keywords: dough, kit
        unless: pepperoni, cheese, sausage, mozzarella, topped
      - category: Pizza
  - nouns: sandwich, sub, hoagie, panini, cheeseburger, slider, calzone, stromboli, hot pocket,
      gyro, cheesesteak
    flavors: club
    never_subordinate: true
    rules:
      - category: Buns and rolls
        keywords: bakery bread, par baked, split top, hinge
        unless: *fillings
      - category: Breakfast sandwiches
        keywords: breakfast, egg cheese, sausage egg, bacon egg, egg white, biscuit, muffin
      - category: Sandwiches and wraps
  - nouns: burrito, enchilada, chimichanga, quesadilla, tamale, taquito, flauta, pupusa
    flavors: taco, fajita, nachos
    unless: masa para, masa for
    rules:
      - category: Breakfast sandwiches
        keywords: breakfast, egg
      - category: Burritos and Mexican meals
  - nouns: sushi, nigiri, sashimi, maki
    rules:
      - category: Sushi
  - nouns: dumpling, potsticker, pot sticker, gyoza, egg roll, eggroll, spring roll, wonton, samosa,
      pierogi, pierogy, empanada, bao, shumai, dim sum, lumpia, mandu, rangoon, pelmeni
    rules:
      - category: Dumplings and egg rolls
  - nouns: appetizer, corn dog, pizza roll, pizza bite, pizza snack, jalapeno popper, potato skins,
      onion ring, hush puppy, hushpuppy, arancini, croquette, spanakopita, pakora, bhaji,
      stuffed mushroom, knish
    rules:
      - category: Appetizers
  - nouns: dinner, entree, casserole, stir fry, skillet, lo mein, chow mein, pad thai, biryani,
      paella, jambalaya, stroganoff, meatloaf, meat loaf, salisbury steak, tikka masala, korma,
      jalfrezi, vindaloo, helper, chicken parmesan, eggplant parmesan, rice beans, beans rice,
      chop suey, chicken alfredo, orange chicken, butter chicken, hotpot, sweet sour chicken,
      moussaka, palak paneer, chana masala
    flavors: meal, bowl, curry, hash, carbonara, tagine, bourguignon
    rules:
      - category: Fresh and frozen fruit
        keywords: acai, smoothie
      - category: Prepared oatmeal
        keywords: oat, oatmeal, acai, granola, chia, apple cinnamon
        unless: sausage, egg, bacon
      - category: Egg dishes and breakfast bowls
        keywords: breakfast, scrambled, egg cheese, egg white, pancake, french toast, sausage egg,
          bacon egg
      - category: Pasta meals
        keywords: pasta, spaghetti, lasagna, penne, fettuccine, alfredo, ravioli, macaroni,
          rigatoni, ziti, mac
      - category: Burritos and Mexican meals
        keywords: burrito, enchilada, taco, fajita, tamale
      - category: Rice and noodle meals
        keywords: rice, noodle, mein, pad thai, biryani, paella, jambalaya, curry, masala, teriyaki,
          korma
      - category: Seafood meals
        keywords: shrimp, salmon, fish, tuna, seafood, cod, crab, lobster, prawn, tilapia
      - category: Meat and poultry meals
        keywords: chicken, beef, pork, turkey, steak, meatloaf, meat, meatball, sausage, lamb, rib,
          ham, duck, tso, tsos, brisket, bacon, veal
        unless: side
      - category: Mixed vegetables
        keywords: stir fry
      - category: Potato and vegetable sides
        keywords: casserole, potato
      - category: Cooked rice and grains
        keywords: grain, quinoa
        unless: meal, bowl
      - category: Vegetable and grain meals
      - category: Instant potatoes
        keywords: potato
      - category: Pasta and dinner mixes
        keywords: dinner, helper, skillet, pasta, kit, stroganoff
      - category: Rice and grain mixes
        keywords: rice, jambalaya, paella, biryani
      - category: Instant noodles
        keywords: noodle, mein, pad thai

  # Salads
  - nouns: salad, salad kit, salad blend, salad mix, salad bowl, chopped kit
    unless: sandwich
    rules:
      - category: Canned fruit
        keywords: fruit salad, citrus salad
      - category: Deli side salads
        nouns: coleslaw, slaw, tabbouleh, tabouli, taboule
        keywords: potato, macaroni, pasta, orzo, tortellini, noodle, rotini, penne, bean salad,
          quinoa, lentil, chickpea, couscous, grain, farro, edamame, wheatberry
      - category: Salad kits and bowls
        keywords: kit, caesar, cobb, chef, vinaigrette, lettuce, romaine, bowl
      - category: Chicken, egg and seafood salad
        keywords: chicken salad, tuna, egg salad, seafood, ham salad, crab, shrimp salad, whitefish,
          salmon salad, turkey salad, lobster
      - category: Salad kits and bowls
        keywords: chicken, turkey, bacon, ham, cheese, feta
      - category: Salad greens
      - category: Salad kits and bowls
  - nouns: spring mix
    flavors: lettuce, romaine, arugula, iceberg, baby spinach, mixed greens, rocket, watercress,
      microgreens, baby greens, mesclun, super greens, power greens, field greens, green leaf,
      red leaf, pea shoots
    rules:
      - category: Salad greens
      - category: Salad kits and bowls
        keywords: kit, dressing, vinaigrette, salad, cheese, chicken

  # Meat, poultry, seafood and their substitutes
  - nouns: tofu, tempeh, seitan, bean curd
    rules:
      - category: Tofu and tempeh
  - nouns: falafel, meat alternative, meat analogue, meat substitute, chikn, chickn,
      vegetable protein
    rules:
      - category: Meat substitutes
  - nouns: burger, hamburger, patty, quarter pounder
    rules:
      - category: Meat substitutes
        keywords: chikn, chickn, veggie sausage, meatless sausage
      - category: Meat substitutes
        keywords: veggie, vegan, vegetarian, meatless, plant, bean, garden, quinoa, vegetable,
          meat free, soy, lentil, chickpea, jackfruit, tofu
        unless: white meat
      - category: Sausages
        keywords: sausage, breakfast
      - category: Breaded seafood and fish cakes
        keywords: salmon, fish, tuna, crab, shrimp, mahi, cod, pollock
        final: true
      - category: Fries and hash browns
        keywords: potato, hash brown, hashbrown
      - category: Burgers and ground meat
        keywords: turkey, chicken
        unless: breaded, fritter, crispy
      - category: Breaded chicken and wings
        keywords: chicken
      - category: Burgers and ground meat
      - category: Sandwiches and wraps
        keywords: burger, hamburger
      - category: Savory pies
        keywords: jamaican
  - nouns: bratwurst, brat, kielbasa, andouille, knockwurst, boudin, banger, chipolata, longaniza,
      linguica, smokies, wurst, black pudding, white pudding, haggis
    flavors: sausage, chorizo, link
    rules:
      - category: Meat substitutes
        keywords: &meatless vegan, vegetarian, meatless, plant based, plant protein, veggie,
          meat free, soy chorizo
      - category: Canned meat
        keywords: vienna
      - category: Hot dogs
        nouns: hot dog, hotdog, frankfurter, wiener, weiner
        flavors: frank, dog
      - category: Salami and cured meats
        keywords: summer, dry, salami, dried
      - category: Sausages
  - nouns: meatball, meat ball, kofta
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Meatballs
        unless: spaghetti, pasta, couscous, rice
      - category: Pasta meals
        keywords: spaghetti, pasta
  - nouns: salami, salame, sopressata, soppressata, capicola, capocollo, coppa, bresaola, panino,
      charcuterie, jamon serrano, serrano ham, parma ham, speck, saucisson
    flavors: pepperoni, prosciutto, pancetta
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Snack packs
        keywords: mozzarella, cheese, provolone, panino
      - category: Salami and cured meats
  - nouns: bologna, pastrami, mortadella, liverwurst, braunschweiger, head cheese, olive loaf,
      souse, lunch meat, lunchmeat, cold cut, pork roll, pickle loaf, pimento loaf, ham cheese loaf
    flavors: roast beef, corned beef
    unless: gravy, broth
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Deli beef and bologna
  - nouns: luncheon meat, spam, corned beef hash, luncheon loaf, scrapple
    rules:
      - category: Pate and meat spreads
        nouns: pate, potted meat, ham spread, rillettes, terrine, liver mousse
      - category: Canned meat
  - flavors: bacon, rasher, lardon, salt pork
    unless: scallop, scramble, egg, kit, tenderloin
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Ham
        keywords: canadian
      - category: Bacon
  - flavors: ham, ham steak, gammon, gammon steak
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Beef, pork and lamb cuts
        keywords: pork ham, fresh ham, pork boneless ham, pork bone-in ham
        unless: cooked, smoked, cured
      - category: Ham
  - flavors: fish, seafood, cod, tilapia, pollock, haddock, flounder, swai, catfish, whiting,
      halibut, sole, perch, mahi, snapper, bass, grouper, swordfish, hake, basa, roughy, rockfish,
      walleye, whitefish, plaice, pangasius, barramundi, smelt, pompano, redfish, croaker, monkfish,
      porgy, amberjack, bream, pike, fish steak, swordfish steak, fish stick, salmon, trout,
      steelhead, arctic char
    rules:
      - category: Breaded seafood and fish cakes
        nouns: crab cake, crabcake, fish cake, fishcake, fish finger, popcorn shrimp, salmon cake,
          seafood cake, lobster cake, fish ball
        keywords: breaded, battered, crusted, crispy, crunchy, tempura, panko, fish stick, coconut,
          fried, stuffed, encrusted, batter, breadcrumb
      - category: Shrimp
        flavors: shrimp, prawn, shrimp cocktail, scampi
      - category: Crab, clams and other shellfish
        flavors: crab, crabmeat, lobster, crawfish, surimi, langostino, seafood stick, crab stick,
          crab meat, lobster meat, claw meat, tail meat, scallop, clam, mussel, oyster, squid,
          squid steak, calamari, calamari steak, octopus, conch, cuttlefish, cockle
        keywords: seafood mix, seafood medley
      - category: Canned and smoked fish
        flavors: sardine, anchovy, mackerel, herring, sprat, kipper, pilchard, caviar, roe
      - category: Fish fillets
        flavors: tuna steak, salmon steak
        keywords: ahi, frozen, raw, portion
        unless: smoked
      - category: Canned tuna
        flavors: tuna, albacore
      - category: Canned and smoked fish
        flavors: lox, gravlax
        keywords: smoked, nova, stock fish, canned, tinned, in water, in oil, in brine
      - category: Fish fillets
      - category: Breaded seafood and fish cakes
  - nouns: chicken nugget, popcorn chicken, chicken fries
    flavors: chicken, turkey, duck, hen, poultry, drumstick, wing, chicken tenderloin,
      turkey tenderloin, breast tenderloin, turkey roast, breast roast, breast steak, chicken meat,
      white meat, breast meat, thigh meat, dark meat, drummies
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Breaded chicken and wings
        keywords: breaded, nugget, fritter, popcorn, crispy, battered, fried, tender, tempura, kiev,
          goujon, cordon bleu, boneless wing, wyngz, wing
      - category: Burgers and ground meat
        keywords: ground, mince
      - category: Deli turkey and chicken
        keywords: deli, shaved, oven roasted, smoked turkey, ultra thin, honey roasted,
          honey turkey, sliced turkey, turkey slices, chicken slices, breast slices, wafer thin
      - category: Cooked chicken
        keywords: cooked, grilled, roasted, rotisserie, pulled, shredded, canned, chunk, smoked,
          chargrilled
      - category: Raw chicken and turkey
      - category: Breaded chicken and wings
        keywords: strip, bite, chunk, breast, fillet, filet
      - category: Meat and poultry meals
  - flavors: beef, steak, lamb, veal, bison, venison, brisket, sirloin, ribeye, chuck, pork, rib,
      sparerib, tenderloin, loin, chop, carnitas, barbacoa, mince, filet mignon, pot roast, meat,
      oxtail, roast, elk, ground round, london broil
    rules:
      - category: Meat substitutes
        keywords: *meatless
      - category: Deli beef and bologna
        keywords: deli
      - category: Canned meat
        keywords: canned
      - category: Burgers and ground meat
        keywords: ground, mince, minced
      - category: Barbecue and cooked meats
        keywords: cooked, pulled, bbq, barbecue, barbeque, sauce, smoked, carnitas, barbacoa, gravy,
          shredded, au jus, breaded, fried
        unless: chicken, turkey
      - category: Beef, pork and lamb cuts
      - category: Barbecue and cooked meats
        keywords: chicken fried
      - category: Meat and poultry meals

  # Sauces, condiments and dips
  - nouns: ketchup, catsup
    rules:
      - category: Ketchup
  - nouns: mustard sauce
    flavors: mustard, dijon
    unless: canned, greens
    rules:
      - category: Mustard
  - nouns: mayonnaise, mayo, aioli, vegenaise, mayonesa, whipped dressing, mayonnaise dressing
    unless: &meal_terms meal, bowl, entree, frozen, sauced, topped, smothered
    rules:
      - category: Mayonnaise and sandwich sauce
  - nouns: dressing, vinaigrette, salad cream, dressing marinade, dressing dip, vinaigrette marinade
    unless: *meal_terms
    rules:
      - category: Vinaigrette
        keywords: vinaigrette
      - category: Creamy dressing
        keywords: ranch, creamy, caesar, blue cheese, bleu, thousand, island, french, honey mustard,
          yogurt, buttermilk, slaw, coleslaw, russian, poppy, poppyseed, cream, avocado
      - category: Vinaigrette
        keywords: italian, balsamic, greek, sesame, vinegar, ginger, oil, raspberry, asian, lemon,
          miso
      - category: Creamy dressing
  - nouns: vinegar, balsamic glaze, balsamic reduction, aceto
    flavors: balsamic
    rules:
      - category: Vinegar
  - nouns: cooking wine, cooking sherry, mirin, cooking sake
    rules:
      - category: Cooking wine
  - nouns: applesauce, apple sauce, fruit puree, fruit pouch, fruit sauce, compote, fruit squeeze
    flavors: puree
    rules:
      - category: Baby purees and meals
        keywords: baby, toddler, stage
      - category: Fresh and frozen fruit
        keywords: frozen, acai
      - category: Applesauce and fruit purees
  - nouns: chutney, cranberry sauce, cranberry relish, mint sauce
    rules:
      - category: Chutney and cranberry sauce
  - nouns: gravy
    unless: *meal_terms
    rules:
      - category: Gravy
      - category: Gravy and sauce mixes
  - nouns: salsa, pico de gallo, pico, picante sauce
    unless: *meal_terms
    rules:
      - category: Salsa
      - category: Savory dips
        keywords: queso
      - category: Hot sauce
  - nouns: hummus, hommus, houmous, humus, homous
    rules:
      - category: Hummus
  - nouns: dip, tzatziki, baba ghanoush, con queso
    rules:
      - category: Hummus
        keywords: hummus
      - category: Guacamole
        nouns: guacamole, guac
      - category: Dessert sauces and syrups
        keywords: caramel, chocolate, fruit dip, dessert
      - category: Savory dips
  - nouns: sauce, marinade, glaze, condiment
    unless: *meal_terms
    rules:
      - category: Pesto
        nouns: pesto, chimichurri
      - category: Barbecue sauce
        keywords: bbq, barbecue, barbeque, bar b, grilling, rib sauce
      - category: Marinades and steak sauce
        nouns: worcestershire
        keywords: steak sauce, brown sauce
      - category: Cocktail sauce and horseradish
        flavors: horseradish, wasabi
        keywords: cocktail, seafood sauce
      - category: Mayonnaise and sandwich sauce
        keywords: tartar, tartare, burger, fry sauce, sandwich, remoulade, aioli, ranch, yum yum,
          special sauce, secret sauce, mayo
        unless: stir fry, sloppy joe, pasta
      - category: Teriyaki and stir-fry sauce
        nouns: stir fry sauce
        keywords: teriyaki, stir fry, hoisin, oyster, sweet sour, duck sauce, plum sauce, peanut,
          sweet chili, sweet chilli, szechuan, kung pao, orange sauce, tsos, tso, pad thai, sesame,
          black bean, satay, korean, bulgogi, ginger, katsu, asian
        unless: hot sauce
      - category: Soy and fish sauce
        nouns: aminos, shoyu, ponzu
        flavors: tamari
        keywords: soy sauce, fish sauce, soya sauce
      - category: Enchilada and taco sauce
        keywords: enchilada, taco, verde, ranchero, tomatillo, green chile, red chile, fajita
      - category: Curry and cooking sauce
        keywords: curry, masala, korma, simmer, tikka, vindaloo, butter chicken, jalfrezi, balti,
          madras
      - category: Vinegar
        keywords: balsamic vinegar, modena
      - category: Pie filling and fruit topping
        keywords: strawberry glaze, glaze for strawberries
      - category: Marinades and steak sauce
        keywords: marinade, glaze, mojo, marinating
      - category: Alfredo and cheese sauce
        flavors: alfredo
        keywords: cheese sauce, cheddar, carbonara, hollandaise, white sauce, bechamel, queso, nacho
      - category: Pasta sauce
        flavors: marinara, arrabbiata, arrabiata, puttanesca
        keywords: pasta, spaghetti, pizza, vodka, bolognese, tomato basil, pomodoro, meat sauce,
          ragu
      - category: Tomato sauce and paste
        nouns: tomato puree, passata, strained tomatoes
        keywords: tomato sauce
      - category: Hot sauce
        nouns: sambal
        flavors: sriracha
        keywords: hot, pepper sauce, habanero, buffalo, wing, chili, chilli, jalapeno, cayenne,
          chipotle, peri, piri, picante, ghost, reaper, chile
      - category: Dessert sauces and syrups
        nouns: dulce de leche, cajeta, caramel spread
        keywords: chocolate, caramel, fudge, butterscotch, dessert, toffee
      - category: Applesauce and fruit purees
        keywords: apple
      - category: Pasta sauce
        keywords: tomato, basil
      - category: Mayonnaise and sandwich sauce
        keywords: dipping, creamy, garlic sauce, dill
      - category: Curry and cooking sauce
        keywords: cooking, sloppy joe, clam, skillet, cooker, mushroom, wine, cream, marsala, mole
      - category: Marinades and steak sauce
        keywords: jerk, steak, finishing, basting, mop
  - nouns: paste, gochujang, sofrito, recaito, doenjang, yeast extract, tahini, tahina
    flavors: miso, harissa, mole
    unless: alimentary
    rules:
      - category: Tomato sauce and paste
        nouns: tomato concentrate
        keywords: tomato
      - category: Jam and fruit spreads
        keywords: guava, quince, fruit, date
      - category: Pie filling and fruit topping
        keywords: almond
      - category: Extracts and colorings
        keywords: vanilla, color
      - category: Herbs and spices
        keywords: garlic paste, ginger paste, turmeric paste
      - category: Cooking pastes

  # Pickles and olives
  - nouns: sauerkraut, kraut, kimchi, kimchee
    rules:
      - category: Pickled vegetables
  - nouns: relish, chow chow, piccalilli, salad cubes
    rules:
      - category: Relish
  - nouns: tapenade, bruschetta, muffuletta, muffaletta, caponata, ajvar, olive salad
    unless: *meal_terms
    rules:
      - category: Tapenade and bruschetta
  - nouns: gherkin, cornichon, kosher dill, dill chip, dill spear, bread butter chip, pickle chip,
      baby dill, hamburger slices, hamburger dill, dill slices
    flavors: pickle, bread butter, dill
    rules:
      - category: Pickled vegetables
        keywords: asparagus, okra, pickled garlic, garlic cloves, lupini, grape leaves
      - category: Pickles
      - category: Pickled vegetables
  - flavors: olive, kalamata
    rules:
      - category: Olives
  - nouns: giardiniera, pickled vegetable, antipasto, antipasti, sushi ginger, pickled ginger,
      cocktail onion
    flavors: caper
    rules:
      - category: Pickled vegetables

  # Spreads, fats and sweeteners
  - nouns: jam, jelly, preserves, marmalade, conserve, fruit spread, apple butter, spreadable fruit,
      pumpkin butter, fruit butter, lemon curd, peach butter, fig butter, cherry butter,
      pear butter
    rules:
      - category: Jam and fruit spreads
        unless: pot, cup, dessert
      - category: Gelatin cups
        keywords: pot, cup, dessert, flavour jelly
  - nouns: spread
    unless: *meal_terms
    rules:
      - category: Cooking pastes
        keywords: yeast
      - category: Pate and meat spreads
        keywords: beef, chicken, liver, meat
      - category: Cream cheese and spreads
        keywords: cream cheese, cheese, cheddar, pimento
      - category: Nut and seed butters
        keywords: peanut, almond butter, cashew butter, sunflower seed, nut butter
      - category: Chocolate and cookie spreads
        nouns: cookie butter, nutella
        keywords: chocolate, cocoa, hazelnut, cookie, biscuit, speculoos
      - category: Mayonnaise and sandwich sauce
        keywords: sandwich, mayo, mayonnaise, dressing, aioli
      - category: Margarine and spreads
        nouns: margarine, plant butter, vegan butter, buttery sticks, vegetable oil sticks
        keywords: oil, buttery, butter, sunflower, olive, dairy free
      - category: Honey and agave
        keywords: honey spread, creamed honey
      - category: Tapenade and bruschetta
        keywords: olive, pepper, artichoke, eggplant, tomato, vegetable
        unless: oil spread
      - category: Savory dips
        keywords: dip, garlic, spinach, salmon, fish, tuna, crab
      - category: Jam and fruit spreads
        keywords: fruit, jam, strawberry, raspberry, blueberry, blackberry, cherry, apricot, peach,
          fig, grape, orange, apple, plum, mango, berry, date
      - category: Margarine and spreads
      - category: Nut and seed butters
        keywords: nut, almond, cashew, pistachio, walnut, pecan, seed, sesame, coconut, soy
  - nouns: cooking spray, oil spray, baking spray, stick spray, spray oil
    flavors: spray
    rules:
      - category: Cooking oils and fats
  - nouns: ghee, lard, shortening, tallow, duck fat, clarified butter, pork fat, beef fat,
      chicken fat, dripping, goose fat, manteca
    rules:
      - category: Cooking oils and fats
  - flavors: oil, olive oil
    rules:
      - category: Cooking oils and fats
  - flavors: butter
    rules:
      - category: Margarine and spreads
        keywords: vegan, plant, dairy free, not butter, substitute, alternative
      - category: Butter
      - category: Nut and seed butters
  - nouns: syrup
    rules:
      - category: Honey and agave
        keywords: agave
      - category: Syrup and molasses
        nouns: molasses, treacle
        keywords: corn syrup, golden syrup, rice syrup, cane syrup, glucose, sorghum, maple,
          pancake, waffle, butter, original, table, breakfast, buttery, lite
      - category: Dessert sauces and syrups
  - nouns: agave nectar, honeycomb
    flavors: honey, agave
    rules:
      - category: Honey and agave
  - nouns: sweetener, sugar substitute, sugar replacement, sugar alternative
    flavors: stevia, erythritol, sucralose, xylitol, monk fruit, allulose, saccharin, aspartame
    rules:
      - category: Honey and agave
        keywords: agave
      - category: Sugar substitutes
  - flavors: sugar, piloncillo, panela, jaggery
    rules:
      - category: Sprinkles and decorations
        keywords: sanding, decorating, sparkling, crystal
      - category: Sugar

  # Baking and seasonings
  - nouns: flour, semolina, atta, almond meal, cornmeal, corn meal, starch, cornstarch, masa,
      cornflour, arrowroot
    rules:
      - category: Nut flours and powders
        keywords: almond, coconut, hazelnut, flax, flaxseed, cashew, peanut, soy, nut, seed, walnut,
          lupin
      - category: Flour and cornmeal
  - nouns: breadcrumb, crumbs, panko, breading, breader, fish fry, matzo meal, cracker meal,
      seasoned coating
    rules:
      - category: Breadcrumbs and coatings
  - nouns: dough, pie crust, pie shell, puff pastry, pastry shell, tart shell, phyllo, fillo, filo,
      pastry sheet, shortcrust pastry, piecrust, cannoli shell
    flavors: crust
    rules:
      - category: Pizza crusts
        keywords: pizza
      - category: Pie crusts and pastry dough
        keywords: pie, crust
      - category: Cookie dough
        keywords: cookie, chocolate chip
      - category: Sweet rolls and pastries
        keywords: cinnamon, scone, danish
      - category: Biscuits and cornbread
        keywords: biscuit
      - category: Croissants
        keywords: croissant, crescent
      - category: Buns and rolls
        keywords: roll dough, bread dough, dinner roll
      - category: Pie crusts and pastry dough
  - nouns: pie filling, pastry filling, fruit filling, filling topping, filling or topping,
      mincemeat
    rules:
      - category: Pie filling and fruit topping
  - nouns: maraschino, maraschino cherry, cocktail cherry, glace cherry, candied cherry
    rules:
      - category: Cocktail cherries
  - nouns: frosting, icing, fondant
    flavors: buttercream
    rules:
      - category: Frosting
  - nouns: sprinkles, decoration, decor, jimmies, sugar pearls, cake topper, cupcake topper,
      decorating kit, sprinkle mix, candy eyeballs, edible glitter,
      decorating gel, writing gel
    flavors: nonpareil
    rules:
      - category: Sprinkles and decorations
  - flavors: topping
    rules:
      - category: Whipped topping
        keywords: whipped, whip
      - category: Dessert sauces and syrups
        keywords: caramel, fudge, chocolate, butterscotch, strawberry, dessert, marshmallow,
          pineapple
  - nouns: nutritional flakes, baking powder, baking soda, yeast, pectin, xanthan gum, guar gum, cream tartar,
      bicarbonate soda, unflavored gelatin, egg replacer, wheat gluten
    rules:
      - category: Leaveners and thickeners
  - nouns: food color, food coloring, food colouring, vanilla extract, almond extract, flavoring,
      rose water, liquid smoke
    flavors: extract
    rules:
      - category: Sugar substitutes
        keywords: stevia, monk fruit
      - category: Extracts and colorings
  - nouns: seasoning, rub, spice blend, tenderizer, sazon, seasoning blend, seasoned salt,
      garlic salt
    flavors: masala, adobo
    rules:
      - category: Extracts and colorings
        keywords: liquid smoke, spray
      - category: Seasoning blends
  - flavors: salt, fleur de sel
    rules:
      - category: Salt
  - nouns: garlic powder, onion powder, chili powder, curry powder, bay leaves, crushed red pepper,
      pepper flakes, cayenne pepper, white pepper, dill weed, ground ginger, ground mustard,
      mustard seed, minced garlic, granulated garlic, chopped garlic, crushed garlic, poppy seed
    flavors: spice, herb, black pepper, peppercorn, paprika, cinnamon, cumin, turmeric, oregano,
      basil, parsley, rosemary, thyme, nutmeg, coriander, cilantro, cayenne, cardamom, saffron,
      chives, sage, garlic, ginger, caraway, fennel seed, celery seed, allspice, clove, anise,
      marjoram, tarragon
    rules:
      - category: Herbs and spices
        unless: crystallized, candied
      - category: Seasoning blends
        keywords: spice
      - category: Dried fruit
        keywords: crystallized, candied

  # Beans, vegetables and fruit
  - nouns: baked beans, pork beans, refried beans
    flavors: bean, cow pea, chickpea, chick pea, garbanzo, lentil, split pea, blackeye pea,
      eyed pea, eye pea, pigeon pea, dal, frijoles, dahl, dhal, split green pea, split yellow pea,
      cannellini, field pea, crowder pea, blackeyed pea, legume, pulses
    rules:
      - category: Green beans and asparagus
        flavors: green bean, wax bean, string bean, haricots verts, italian bean, runner bean,
          french bean
      - category: Canned beans
        keywords: refried, refritos
      - category: Baked beans
        keywords: baked, pork beans, bbq, barbecue, grillin, brown sugar
      - category: Canned beans
      - category: Green beans and asparagus
        keywords: green, yellow, cut, snipped
      - category: Roasted beans and corn
        keywords: roasted, crunchy, crispy, snack, salt, salted
      - category: Dried beans and lentils
      - category: Roasted beans and corn
  - nouns: fries, hash brown, hashbrown, tots, potato wedge, potato puff, tater, potato pancake,
      latke, rosti
    rules:
      - category: Fries and hash browns
      - category: Puffed snacks
  - flavors: potato, russet, mash, salad potato, sweet potato, yam
    rules:
      - category: Fries and hash browns
        keywords: fried, fries, hash, crinkle, shoestring, wedge, shredded, steak cut, straight cut,
          crispy
      - category: Potato and vegetable sides
        keywords: mashed, mash, gratin, scalloped, twice baked, stuffed
      - category: Potatoes and squash
      - category: Potato and vegetable sides
      - category: Instant potatoes
      - category: Potato chips
  - flavors: tomato, pomodori
    rules:
      - category: Dried tomatoes and vegetables
        keywords: dried, sundried
      - category: Mixed vegetables
        keywords: okra, zucchini, corn
      - category: Tomatoes
      - category: Dried tomatoes and vegetables
        keywords: roasted, marinated, oil
  - flavors: pepper, jalapeno, pepperoncini, peperoncini, pimiento, pimento, chile, green chili,
      chipotle, chilli
    unless: diced tomatoes
    rules:
      - category: Herbs and spices
        keywords: pod, ground, dried, ancho, guajillo, arbol
      - category: Pickled peppers
        keywords: pickled, canned, roasted, marinated, jalapeno, pepperoncini
      - category: Other vegetables
      - category: Pickled peppers
  - flavors: vegetable, veggie, veg
    rules:
      - category: Carrots and beets
        flavors: beet, beetroot
      - category: Artichokes and hearts of palm
        flavors: artichoke, hearts palm
      - category: Pickled vegetables
        keywords: pickled, marinated
      - category: Appetizers
        keywords: breaded, battered, stuffed, tempura
      - category: Roasted beans and corn
        keywords: wasabi, roasted corn, toasted corn, crunchy, fried, dry roasted, roasted salted
      - category: Dried tomatoes and vegetables
        keywords: dried, dehydrated
      - category: Snack packs
        keywords: dip, ranch, hummus
      - category: Potato and vegetable sides
        keywords: cheese, cheddar, gratin, creamed, fritter
        unless: canned
      - category: Salad greens
        keywords: micro, microgreens, alfalfa, clover, salad, sprout blend, sprout mix
      - category: Mixed vegetables
        flavors: succotash
        keywords: mixed, blend, medley, stir fry, mix, peas carrots, with carrots
      - category: Broccoli and cooking greens
        nouns: cauliflower rice, cauliflower cheese
        flavors: broccoli, cauliflower, brussels sprout, brussel sprout, broccolini
      - category: Other vegetables
        flavors: okra, cabbage, celery, cucumber, eggplant, radish, turnip, parsnip, rutabaga,
          bamboo, sprout, water chestnut, baby corn, young corn, baby sweet corn, yuca, cassava,
          leek, jicama, nopalitos, bok choy, pak choi, plantain, bean sprout, rhubarb, tomatillo,
          hominy, bitter melon, young jackfruit
      - category: Corn
        flavors: corn, sweetcorn
      - category: Peas
        flavors: pea, edamame, petit pois, soybean
      - category: Carrots and beets
        flavors: carrot
      - category: Green beans and asparagus
        flavors: asparagus
      - category: Mushrooms
        flavors: mushroom, portabella, shiitake
      - category: Broccoli and cooking greens
        flavors: spinach, kale, collard, chard, turnip greens, mustard greens, curly mustard
      - category: Potatoes and squash
        flavors: squash, pumpkin, zucchini, butternut
      - category: Other vegetables
        flavors: onion, shallot
      - category: Mixed vegetables
        keywords: vegetable, veggie, veg
      - category: Potato and vegetable sides
        keywords: squash, butternut, zucchini
      - category: Dried tomatoes and vegetables
        keywords: mushroom
        unless: canned
  - flavors: avocado
    rules:
      - category: Other vegetables
      - category: Guacamole
  - nouns: coconut flakes
    flavors: coconut
    rules:
      - category: Shredded coconut
  - nouns: fruit cocktail, fruit cup, fruit bowl, fruit mix
    flavors: fruit, apple, apricot, banana, berry, blackberry, blueberry, cherry, cranberry,
      currant, date, fig, grape, grapefruit, kiwi, mandarin, mango, melon, cantaloupe, watermelon,
      orange, papaya, peach, pear, pineapple, plum, prune, raisin, sultana, raspberry, strawberry,
      pomegranate, lychee, guava, jackfruit, acai, goji, mulberry, clementine, nectarine, tangerine
    unless: ready to drink, powder
    rules:
      - category: Coated nuts, fruit and pretzels
        keywords: *coatings
      - category: Fruit chips
        keywords: freeze dried, crispy, crunchy
      - category: Snack packs
        keywords: cheese, cheddar, caramel, peanut butter, dip, pretzel
      - category: Dried fruit
        keywords: dried, raisin, date, prune, sultana
      - category: Gelatin cups
        keywords: gel, gelatin, jelly, parfait
      - category: Canned fruit
        keywords: canned, syrup, juice, cocktail, cup, in water, tinned
      - category: Fresh and frozen fruit
      - category: Dried fruit
  - nouns: baby food, toddler food, baby meal, teether, teething wafer
    rules:
      - category: Baby purees and meals
      - category: Baby snacks and cereal

# USDA categories and Open Food Facts tags, separated by "|". One that is not listed here is read
# like a product name: "en:potato-crisps" and "Frozen Fruit" need no entry. An entry also covers its
# qualified forms, such as "Cheese - Block" and "Biscuits/Cookies (Shelf Stable)".
#   groups    The groups that its products usually belong to. Their nouns are tried first.
#   noun      The head noun to assume when the name has none. A catch-all or mixed source has none.
#   keywords  Terms that it implies for every product.
#   trusted   Its products are often named after other foods ("Cookie Crisp"), so `noun` outranks
#             a head noun of another group.
sources:
  - names: Other Snacks | Snacks | Snack Foods | Chips/Crisps/Snack Mixes
    groups: [Snacks, Crackers, Nuts and seeds, Bars]
    noun: snack
    keywords: snack
  - names: Chips, Pretzels & Snacks | en:salty-snacks
    groups: [Snacks, Crackers]
    noun: snack
    keywords: salty
  - names: Popcorn, Peanuts, Seeds & Related Snacks | Nuts/Seeds - Prepared/Processed |
      Fruit/Nuts/Seeds Combination
    groups: [Nuts and seeds, Snacks]
    keywords: nut
  - names: Wholesome Snacks | Fruit - Prepared/Processed
    groups: [Fruit, Snacks]
  - names: Lunch Snacks & Combinations
    noun: snack pack
    groups: [Sandwiches]
  - names: Candy | Confectionery Products | Confectionery | en:confectioneries
    groups: [Candy, Chocolate]
    noun: candy
    keywords: confection
  - names: Chocolate
    groups: [Chocolate]
    noun: chocolate
    keywords: chocolate, confection
  - names: Chewing Gum & Mints
    groups: [Candy]
    noun: gum
  - names: Cheese | Cheese/Cheese Substitutes
    groups: [Cheese]
    noun: cheese
  - names: Ice Cream & Frozen Yogurt | Ice Cream/Ice Novelties | en:ice-creams-and-sorbets
    groups: [Frozen desserts]
    noun: ice cream
    keywords: frozen
    trusted: true
  - names: Other Frozen Desserts | Desserts/Dessert Sauces/Toppings
    groups: [Frozen desserts, Cakes and pastries, Desserts]
  - names: Cookies & Biscuits
    groups: [Cookies, Crackers]
    noun: cookie
  - names: Biscuits/Cookies
    groups: [Cookies, Crackers, Snacks]
  - names: Crackers & Biscotti | Flavored Snack Crackers | en:crackers-appetizers
    groups: [Crackers, Cookies]
    noun: cracker
    keywords: cracker
  - names: Pickles, Olives, Peppers & Relishes | Pickles/Relishes/Chutneys/Olives | en:pickles |
      en:plant-based-pickles
    groups: [Pickles and olives, Salads, Vegetables]
    noun: pickled vegetable
    keywords: pickled
  - names: Breads & Buns | Bread | en:breads
    groups: [Bread]
    noun: bread
    keywords: bakery bread
  - names: Frozen Bread & Dough | Crusts & Dough | Bread/Bakery Products Variety Packs
    groups: [Bread, Baking, Cakes and pastries, Pizza, Cookies]
    keywords: dough
  - names: Cakes, Cupcakes, Snack Cakes
    groups: [Cakes and pastries]
    noun: cake
    keywords: cake
  - names: Croissants, Sweet Rolls, Muffins & Other Pastries | Sweet Bakery Products
    groups: [Cakes and pastries]
    noun: pastry
  - names: Frozen Pancakes, Waffles, French Toast & Crepes |
      Pancakes, Waffles, French Toast & Crepes
    groups: [Cakes and pastries]
    noun: waffle
  - names: Savoury Bakery Products | Dough Based Products / Meals | en:pizzas-pies-and-quiches
    groups: [Pizza, Meals, Pasta, Sandwiches, Bread, Baking, Cakes and pastries]
  - names: Fruit & Vegetable Juice, Nectars & Fruit Drinks
    groups: [Drinks]
    noun: juice
  - names: Soda
    groups: [Drinks]
    noun: soda
  - names: Water
    groups: [Drinks]
    noun: water
    keywords: water
  - names: Plant Based Water
    groups: [Drinks]
    noun: coconut water
  - names: Sport Drinks
    groups: [Drinks]
    noun: drink
    keywords: sport
  - names: Energy, Protein & Muscle Recovery Drinks | Meal Replacement Supplements |
      Weight Control | Breakfast Drinks
    groups: [Drinks]
    noun: protein powder
    keywords: protein
  - names: Other Drinks | Non Alcoholic Beverages - Ready to Drink |
      Drinks Flavoured - Ready to Drink | Non Alcoholic Beverages - Not Ready to Drink |
      Coffee/Tea/Substitutes | en:beverages | en:sweetened-beverages |
      en:artificially-sweetened-beverages | en:unsweetened-beverages | en:plant-based-beverages |
      en:hot-beverages | en:non-alcoholic-beverages | en:instant-beverages
    groups: [Drinks, Coffee and tea, Milk]
    keywords: ready to drink
  - names: Powdered Drinks
    groups: [Other]
    noun: mix
    keywords: drink, powder, mix
  - names: Liquid Water Enhancer | en:squash
    groups: [Other]
    noun: water enhancer
  - names: Alcohol
    groups: [Drinks]
    keywords: mixer
  - names: Alcoholic Beverages | en:alcoholic-beverages
    groups: [Drinks]
    noun: beer
  - names: Iced & Bottle Tea
    groups: [Coffee and tea]
    noun: tea
    keywords: tea
  - names: Tea Bags | Tea and Infusions/Tisanes | en:teas | en:herbal-teas
    groups: [Coffee and tea]
    noun: tea
    keywords: bag
  - names: Coffee | Coffee/Coffee Substitutes
    groups: [Coffee and tea]
    noun: coffee
  - names: Milk
    groups: [Milk, Dairy]
    noun: milk
  - names: Plant Based Milk | en:milk-substitutes
    groups: [Milk]
    noun: milk
    keywords: plant, plant based
  - names: Milk/Milk Substitutes | Cream/Cream Substitutes | Milk/Cream | en:dairies
    groups: [Milk, Dairy, Cheese, Oils and fats]
  - names: Milk Additives
    groups: [Milk]
    noun: creamer
  - names: Cream
    groups: [Dairy, Milk]
    noun: cream
  - names: Yogurt | Yogurt/Yogurt Substitutes
    groups: [Dairy]
    noun: yogurt
    keywords: yogurt
    trusted: true
  - names: Eggs & Egg Substitutes | Eggs/Eggs Substitutes
    groups: [Eggs]
    noun: egg
  - names: Butter & Spread | Butter/Butter Substitutes | en:spreadable-fats
    groups: [Oils and fats, Spreads]
    noun: margarine
  - names: Vegetable & Cooking Oils | Oils Edible
    groups: [Oils and fats]
    noun: oil
  - names: Seasoning Mixes, Salts, Marinades & Tenderizers
    groups: [Seasonings, Sauces]
    noun: seasoning
  - names: Herbs & Spices | Herbs/Spices/Extracts
    groups: [Seasonings]
    noun: spice
    keywords: spice
  - names: Gravy Mix
    groups: [Sauces]
    noun: gravy
  - names: Snack, Energy & Granola Bars | Cereal/Muesli Bars
    groups: [Bars]
    noun: bar
    trusted: true
  - names: Cereal | en:breakfast-cereals
    groups: [Cereal, Bars]
    noun: cereal
    keywords: cereal
    trusted: true
  - names: Processed Cereal Products | Cereals Products
    groups: [Cereal, Bars]
    noun: cereal
  - names: Dips & Salsa
    groups: [Dips]
    noun: dip
  - names: Ketchup, Mustard, BBQ & Cheese Sauce | Oriental, Mexican & Ethnic Sauces |
      Other Cooking Sauces | Other Condiments | Sauces/Spreads/Dips/Condiments
    groups: [Sauces, Condiments, Dips]
  - names: Prepared Pasta & Pizza Sauces
    groups: [Sauces]
    noun: sauce
    keywords: pasta
  - names: Salad Dressing & Mayonnaise
    groups: [Condiments, Nuts and seeds, Meat]
    noun: dressing
  - names: Pasta by Shape & Type | Pasta/Noodles | en:pastas
    groups: [Pasta]
    noun: pasta
  - names: All Noodles
    groups: [Pasta]
    noun: noodle
  - names: Pasta Dinners | en:pasta-dishes
    groups: [Pasta, Meals]
    noun: pasta
    keywords: meal
  - names: Pizza Mixes & Other Dry Dinners | Grain Based Products / Meals |
      Prepared/Preserved Foods Variety Packs
    groups: [Meals, Pasta, Rice and grains, Baking]
    keywords: entree
  - names: Rice | Flavored Rice Dishes
    groups: [Rice and grains]
    noun: rice
  - names: Other Grains & Seeds | Grains/Flour | en:cereal-grains
    groups: [Rice and grains, Nuts and seeds, Baking, Cereal]
  - names: Pre-Packaged Fruit & Vegetables
    groups: [Vegetables, Fruit, Salads, Beans]
  - names: Canned Vegetables | Vegetables - Prepared/Processed
    groups: [Vegetables, Beans]
    keywords: canned
  - names: Frozen Vegetables
    groups: [Vegetables, Beans]
    noun: vegetable
    keywords: frozen
  - names: Vegetable and Lentil Mixes | Vegetable Based Products / Meals | Frozen Prepared Sides
    groups: [Vegetables, Beans, Rice and grains, Meals]
  - names: Tomatoes
    groups: [Vegetables]
    noun: tomato
  - names: French Fries, Potatoes & Onion Rings
    groups: [Vegetables]
    noun: fries
    keywords: frozen
  - names: Canned & Bottled Beans
    groups: [Beans]
    noun: bean
  - names: Canned Fruit
    groups: [Fruit]
    noun: fruit
    keywords: canned
  - names: Frozen Fruit & Fruit Juice Concentrates
    groups: [Fruit]
    keywords: frozen
  - names: Frozen Dinners & Entrees | Ready-Made Combination Meals | Prepared Meals | Frozen Meals
    groups: [Meals, Pizza, Sandwiches, Soup]
    noun: meal
    keywords: meal
  - names: en:meals
    groups: [Meals, Pizza, Sandwiches, Soup, Salads]
    noun: meal
  - names: Other Deli | Entrees, Sides & Small Meals
    groups: [Meals, Pizza, Sandwiches, Soup, Salads, Pasta, Rice and grains, Plant protein]
    noun: meal
    keywords: entree
  - names: Frozen Appetizers & Hors D'oeuvres
    groups: [Meals, Poultry, Sandwiches, Seafood, Plant protein]
    noun: appetizer
    keywords: cooked, frozen
  - names: Frozen Breakfast Sandwiches, Biscuits & Meals | Breakfast Sandwiches, Biscuits & Meals
    groups: [Sandwiches, Meals]
    noun: meal
    keywords: breakfast
  - names: Prepared Subs & Sandwiches | Prepared Wraps and Burittos |
      Sandwiches/Filled Rolls/Wraps | en:sandwiches
    groups: [Sandwiches, Meals]
    noun: sandwich
    keywords: sandwich, prepared sandwich
  - names: Pizza
    groups: [Pizza]
    noun: pizza
    keywords: entree
  - names: Sushi
    groups: [Meals]
    noun: sushi
    keywords: sushi
  - names: Deli Salads
    groups: [Salads]
    noun: salad
  - names: Mexican Dinner Mixes
    groups: [Bread]
    noun: tortilla
  - names: Other Soups | Canned Soup | Prepared Soups | Canned Condensed Soup
    groups: [Soup]
    noun: soup
  - names: Chili & Stew
    groups: [Soup, Meals, Beans, Rice and grains]
    noun: stew
  - names: Pepperoni, Salami & Cold Cuts
    groups: [Meat, Poultry, Seafood, Snacks]
    noun: cold cut
    keywords: deli
  - names: Sausages, Hotdogs & Brats | Frozen Sausages, Hotdogs & Brats |
      Meat/Poultry/Other Animals Sausages - Prepared/Processed
    groups: [Meat]
    noun: sausage
  - names: Bacon, Sausages & Ribs | Frozen Bacon, Sausages & Ribs | Other Meats |
      Other Frozen Meats | Meat/Poultry/Other Animals - Prepared/Processed |
      Meat/Poultry/Other Animals - Unprepared/Unprocessed | en:meats | en:prepared-meats |
      en:meats-and-their-products | en:meat-preparations
    groups: [Meat, Poultry, Plant protein]
  - names: Cooked & Prepared
    groups: [Meat, Poultry, Meals]
    keywords: cooked
  - names: Canned Meat
    groups: [Meat, Poultry]
    noun: luncheon meat
    keywords: canned
  - names: Frozen Patties and Burgers
    groups: [Meat, Plant protein]
    noun: burger
  - names: Poultry, Chicken & Turkey | Frozen Poultry, Chicken & Turkey
    groups: [Poultry]
    noun: poultry
  - names: Vegetarian Frozen Meats | en:meat-alternatives | en:meat-analogues
    groups: [Plant protein]
    noun: meat substitute
    keywords: vegetarian
  - names: Frozen Fish & Seafood | Frozen Fish/Seafood | Fish - Unprepared/Unprocessed
    groups: [Seafood]
    noun: fish
    keywords: frozen
  - names: Canned Fish and Meat
    groups: [Seafood, Meat, Poultry]
    keywords: canned
  - names: Fish & Seafood | Shellfish Unprepared/Unprocessed | Seafood Miscellaneous | en:seafood |
      en:fishes-and-their-products
    groups: [Seafood]
  - names: Canned Seafood
    groups: [Seafood]
    noun: fish
    keywords: canned
  - names: Jam, Jelly & Fruit Spreads
    groups: [Spreads]
    noun: jam
    keywords: jam
  - names: Nut & Seed Butters
    groups: [Spreads]
    noun: nut butter
  - names: Syrups & Molasses
    groups: [Sweeteners]
    noun: syrup
  - names: Honey
    groups: [Sweeteners]
    noun: honey
  - names: Granulated, Brown & Powdered Sugar | Sugars/Sugar Substitute Products | en:sweeteners
    groups: [Sweeteners]
  - names: Baking Decorations & Dessert Toppings
    groups: [Baking, Desserts]
    noun: decoration
    keywords: decorating
  - names: Cake, Cookie & Cupcake Mixes
    groups: [Baking]
    noun: baking kit
  - names: Bread & Muffin Mixes | Baking/Cooking Mixes/Supplies | Baking Additives & Extracts |
      Pastry Shells & Fillings | Baking Needs | Baking | Sugar And Flour
    groups: [Baking]
  - names: Flours & Corn Meal
    groups: [Baking]
    noun: flour
  - names: Puddings & Custards
    groups: [Desserts]
    noun: pudding
  - names: Gelatin, Gels, Pectins & Desserts
    groups: [Desserts]
    noun: gelatin
  - names: Stuffing
    groups: [Rice and grains]
    noun: stuffing
  - names: Baby/Infant - Foods/Beverages | en:baby-foods
    groups: [Baby food]
    noun: baby food
    keywords: baby
  - names: en:frozen-foods
    keywords: frozen
  - names: en:canned-foods
    keywords: canned
  - names: en:dairy-substitutes
    keywords: dairy free
  # Too broad to say anything about a product.
  - names: Seasonings/Preservatives/Extracts Variety Packs | Food/Beverage/Tobacco Variety Packs |
      Frozen Foods | Miscellanious | Health Care | Specialty Formula Supplements |
      Green Supplements | en:plant-based-foods-and-beverages | en:plant-based-foods | en:snacks |
      en:sweet-snacks | en:cereals-and-potatoes | en:condiments | en:cereals-and-their-products |
      en:fruits-and-vegetables-based-foods | en:biscuits-and-cakes | en:desserts |
      en:fermented-milk-products | en:appetizers | en:breakfasts | en:cocoa-and-its-products |
      en:spreads | en:beverages-and-beverages-preparations | en:beverage-preparations |
      en:chips-and-fries | en:vegetables-based-foods | en:dairy-desserts | en:plant-based-spreads |
      en:legumes-and-their-products | en:biscuits-and-crackers | en:fruits-based-foods |
      en:fermented-dairy-desserts | en:fermented-dairy-desserts-with-fruits |
      en:plain-fermented-dairy-desserts | en:nuts-and-their-products | en:seeds |
      en:canned-plant-based-foods | en:sweet-spreads | en:salted-spreads |
      en:dried-plant-based-foods | en:frozen-plant-based-foods | en:fresh-plant-based-foods |
      en:vegetable-based-foods-and-beverages | en:fruit-and-vegetable-preserves |
      en:oilseed-purees | en:olive-tree-products | en:vegetable-fats | en:dairy-spreads |
      en:sweet-pastries-and-pies | en:tomatoes-and-their-products | en:non-dairy-desserts |
      en:fermented-drinks | en:christmas-foods-and-drinks | en:fish-and-meat-and-eggs | en:legumes
