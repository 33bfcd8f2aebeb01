# Invented reviews, by the name of a product in products.csv.
Low Sodium Lentil Soup:
  - author: Maya
    rating: 5
    age_hours: 2
    text: A canned soup with real flavor and hardly any salt. I keep a few at work.
  - author: Theo
    rating: 4
    age_hours: 130
    text: Filling, and even better with a squeeze of lemon.
Plain Almond Yogurt:
  - author: Jonas
    rating: 4
    age_hours: 26
    text: Thick enough to stand a spoon in. The best I have found without dairy.
  - author: Noor
    rating: 3
    age_hours: 300
    text: Fine with fruit, a little flat on its own.
Lightly Salted Popcorn:
  - author: Priya
    rating: 5
    age_hours: 50
    text: A short ingredient list, and it disappears from every lunch box.
Honey Almond Clusters:
  - author: Elena
    rating: 4
    age_hours: 75
    text: Stays crunchy in milk. Sweeter than I expected, so I mix it with plain flakes.
  - author: Theo
    rating: 5
    age_hours: 170
    text: Big clusters and plenty of almonds in every bowl.
  - author: Maya
    rating: 3
    age_hours: 260
    text: Tasty, but with this much sugar it is a weekend treat.
  - author: Jonas
    rating: 5
    age_hours: 420
    text: The only cereal the whole house agrees on.
  - author: Priya
    rating: 4
    age_hours: 900
    text: Good sprinkled over yogurt.
Puffed Brown Rice:
  - author: Noor
    rating: 5
    age_hours: 96
    text: Plain in the best way. I add berries and control the sweetness myself.
  - author: Elena
    rating: 4
    age_hours: 510
    text: Light and crisp. Seal the bag well.
No Salt Added Marinara Sauce:
  - author: Theo
    rating: 5
    age_hours: 120
    text: Tastes of tomatoes and basil. I did not miss the salt.
Sunflower Seed Butter:
  - author: Priya
    rating: 5
    age_hours: 150
    text: Our school is nut free, and this brought sandwiches back.
  - author: Jonas
    rating: 4
    age_hours: 640
    text: Needs a good stir, then spreads easily.
Gluten Free Multigrain Bread:
  - author: Elena
    rating: 4
    age_hours: 200
    text: Holds together without toasting, which is rare for gluten-free bread.
Unsweetened Ketchup:
  - author: Maya
    rating: 4
    age_hours: 240
    text: Sharper than regular ketchup. Great on eggs.
Unsweetened Hibiscus Iced Tea:
  - author: Noor
    rating: 5
    age_hours: 330
    text: Tart and refreshing. It replaced my afternoon soda.
Classic Hummus:
  - author: Jonas
    rating: 5
    age_hours: 380
    text: Smooth, with plenty of tahini and lemon.
Classic Cola:
  - author: Theo
    rating: 3
    age_hours: 700
    text: Tastes as you would expect. The sugar adds up fast.
  - author: Deal Hunter
    rating: 1
    age_hours: 8
    text: Only fools buy this!!! Visit my page for miracle diet pills, half price today.
    is_reported: true
