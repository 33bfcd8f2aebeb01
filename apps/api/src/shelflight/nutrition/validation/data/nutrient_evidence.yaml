# Words in a name or an ingredient list that contradict or explain a low nutrient value.
# Terms are separated by commas. Case, accents and plurals are ignored.

# A zero that the leading ingredients contradict.
#   negligible_amount   An amount per 100 g below this counts as zero.
#   rich_ingredients    Ingredients that hold much of the nutrient, by their last one or two words.
#   leading_count       The number of first ingredients to search for a rich one.
#   name_terms          Terms in the name that contradict a zero too.
#   look_alikes         Terms that cancel a rich ingredient or a name term.
zeros:
  fat_g:
    negligible_amount: 0.05
    leading_count: 2
    rich_ingredients: vegetable oil, olive oil, canola oil, rapeseed oil, soybean oil, sunflower oil,
      safflower oil, corn oil, palm oil, kernel oil, coconut oil, avocado oil, sesame oil,
      peanut oil, grapeseed oil, seed oil, butter, lard, shortening, tallow, ghee, margarine,
      mayonnaise, heavy cream, peanuts, almonds, cashews, walnuts, pecans, hazelnuts, pistachios,
      sesame seeds, tahini, olives
    look_alikes: apple butter
  sugar_g:
    negligible_amount: 0.05
    leading_count: 2
    rich_ingredients: sugar, sucrose, dextrose, fructose, glucose, honey, molasses, corn syrup,
      glucose syrup, cane syrup, maple syrup, agave syrup, rice syrup, agave nectar, cane juice,
      dates, raisins
    look_alikes: no sugar, added sugar, from sugar
  sodium_mg:
    negligible_amount: 5
    leading_count: 3
    rich_ingredients: &salt salt, salted, brine, soy sauce, baking soda, monosodium glutamate
    look_alikes: no salt, added salt, mineral salt, no sea salt, un salted, non salted, not salted
    name_terms: salted, sea salt
  cholesterol_mg:
    negligible_amount: 0.5
    leading_count: 1
    rich_ingredients: beef, pork, lamb, chicken, turkey, chicken breast, turkey breast, ham, eggs,
      egg yolks, shrimp, salmon, tuna, sardines, heavy cream, sweet cream

# What explains an amount below the floor of a category.
#   claims                 Terms in the name or brand.
#   substitutes            Ingredients that replace the nutrient.
#   required_ingredients   An ingredient list explains the amount too, if neither it nor the name
#                          has one of these.
floors:
  energy_kcal:
    claims: light, lite, lighter, lightest, fat free, nonfat, non fat, low fat, lowfat, reduced fat,
      half fat, less fat, skim, sugar free, zero, unsweetened, diet, low calorie, plant, vegan,
      dairy free, almond, almondmilk, oat, oatmilk, coconut, coconutmilk, soy, yogurt, greek
  sugar_g:
    claims: sugar free, sugarfree, sugarless, no sugar, zero, low sugar, less sugar, reduced sugar,
      no added sugar, without sugar, unsweetened, unsweet, diet, keto, ketogenic, low carb,
      calorie free, low calorie, reduced calorie, protein, stevia, monk fruit, xylitol, allulose
    substitutes: erythritol, maltitol, sorbitol, xylitol, isomalt, lactitol, mannitol, allulose,
      sucralose, aspartame, acesulfame, saccharin, stevia, steviol, monk fruit, polyglycitol,
      starch hydrolysate, sweetener
    required_ingredients: sugar, sucrose, dextrose, fructose, glucose, syrup, honey, molasses,
      cane juice, milk, dates, raisins, sultanas, apples, oranges, grapes, mango, pineapple
  sodium_mg:
    claims: unsalted, no salt, salt free, without salt, no added salt, saltless, low salt,
      low sodium, sodium free, no sodium, zero sodium, swiss, emmental, emmentaler, mascarpone
    required_ingredients: *salt
