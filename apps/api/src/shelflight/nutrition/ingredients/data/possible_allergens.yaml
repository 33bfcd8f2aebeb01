# Foods that have an allergen in only some recipes or from only some sources, in the format of
# allergens.yaml. They give a trace where the label lists neither sub-ingredients nor a source.

# Ingredients of unstated source
- trace_allergens: [soy]
  terms: lecithin, e 322, lecithin (? e 322
  substitutes: sunflower rapeseed rape canola seed egg oat soy soya soybean
  cancelling_claims: [soy_free]
  inherits_claims: true
  is_composite: true
- trace_allergens: [soy, gluten]
  terms: hvp, hydrolyzed|hydrolysed vegetable|plant? protein, vegetable protein
  substitutes: corn maize rapeseed sunflower pea potato rice soy soya soybean wheat whey
  is_composite: true
- trace_allergens: [shellfish]
  terms: glucosamine
  cancelling_claims: [vegetarian, vegan]
# Made from lactose, and refined.
- trace_allergens: [dairy]
  terms: lactitol, e 966, tagatose

# Recipes
- trace_allergens: [gluten]
  terms: >-
    asafetida, asafoetida, hing powder, kecap, ketjap, ssamjang, tonkatsu, kung pao, mole sauce,
    mole poblano|paste, black bean sauce, muhammara, cereal extract|binder|filler, corn flake,
    cornflake, licorice|liquorice candy|piece, porridge, flapjack, crumble topping, cornbread
  cancelling_claims: [gluten_free]
  inherits_claims: true
  is_composite: true
- trace_allergens: [dairy]
  terms: >-
    creme, margarine, yogurt|yoghurt|kefir culture, buttery, milky, creamed, mousse, bisque,
    caramel piece|bit|sauce|filling|swirl, chocolate chip|chunk|coating, brownie, cake, cookie,
    crepe, donut, doughnut, muffin, pancake, pastry, scone, waffle, naan, cornbread, green goddess,
    sponge cake
  cancelling_claims: [dairy_free, vegan]
  inherits_claims: true
  is_composite: true
- trace_allergens: [egg]
  terms: >-
    brownie, cake, cookie, crepe, donut, doughnut, muffin, pancake, waffle, cornbread, cheesecake,
    mousse, coleslaw, cole slaw, fresh pasta, ravioli, tortellini, tortelloni, wonton, quorn,
    globulin, green goddess, surimi, kamaboko, imitation crab|lobster, crab stick
  cancelling_claims: [egg_free, vegan]
  inherits_claims: true
  is_composite: true
# Preserved with lysozyme.
- trace_allergens: [egg]
  terms: padano
  is_composite: true
- trace_allergens: [soy]
  terms: margarine, chocolate chip|chunk|coating, tonkatsu
  cancelling_claims: [soy_free]
  is_composite: true
- trace_allergens: [peanuts]
  terms: pad thai, mole sauce|poblano|paste
  cancelling_claims: [nut_free]
  is_composite: true
- trace_allergens: [tree_nuts]
  terms: amaretto, korma, kulfi, barfi, burfi, tarator, nutty, mole sauce|poblano|paste
  cancelling_claims: [nut_free]
  is_composite: true
- trace_allergens: [fish]
  terms: >-
    kimchi, pad thai, tapenade, puttanesca, green goddess, xo sauce, laksa, tom yum, nam prik,
    shacha, shito
  cancelling_claims: [vegetarian, vegan]
  inherits_claims: true
  is_composite: true
- trace_allergens: [shellfish]
  terms: kimchi, laksa, tom yum, bisque, thai|red|green|yellow|panang|massaman curry paste
  cancelling_claims: [vegetarian, vegan]
  inherits_claims: true
  is_composite: true
- trace_allergens: [sesame]
  terms: togarashi, ssamjang, tarator, mole sauce|poblano|paste
  is_composite: true
