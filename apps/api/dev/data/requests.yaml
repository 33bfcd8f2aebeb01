# Invented product requests. Their photos are drawn from `color`, the name and `label_text`.
- name: Rosemary Seed Crackers
  brand: Stone Orchard
  store: Hillside Market
  color: '#7A9E5B'
  notes: New in the gluten-free aisle.
  label_text: |
    Nutrition Facts
    Serving size 30 g
    Calories 140
    Total Fat 7 g
    Saturated Fat 1 g
    Cholesterol 0 mg
    Sodium 150 mg
    Total Carbohydrate 16 g
    Dietary Fiber 3 g
    Total Sugars 0 g
    Protein 4 g

    Ingredients: brown rice flour,
    flax seeds, sesame seeds,
    olive oil, rosemary, sea salt.

- name: Mango Oat Yogurt
  brand: Bright Pasture
  store: Corner Grocer
  color: '#F2A541'
  label_text: |
    Nutrition Facts
    Serving size 150 g
    Calories 130
    Total Fat 4 g
    Saturated Fat 0.5 g
    Cholesterol 0 mg
    Sodium 40 mg
    Total Carbohydrate 21 g
    Dietary Fiber 2 g
    Total Sugars 10 g
    Protein 3 g

    Ingredients: water, oats, mango,
    cane sugar, canola oil, pea protein,
    live cultures.

- name: Smoky Black Bean Soup
  brand: Ladle Lane
  store: Hillside Market
  color: '#B5533C'
  is_approved: true
  label_text: |
    Nutrition Facts
    Serving size 245 g
    Calories 160
    Total Fat 2 g
    Saturated Fat 0 g
    Cholesterol 0 mg
    Sodium 480 mg
    Total Carbohydrate 27 g
    Dietary Fiber 8 g
    Total Sugars 3 g
    Protein 9 g

    Ingredients: water, black beans,
    tomatoes, onions, olive oil,
    smoked paprika, salt.

- name: Cherry Fizz
  brand: Tall Pine
  store: Corner Grocer
  color: '#9C2C4B'
  reject_reason: We need a photo of the nutrition label and the ingredients.
