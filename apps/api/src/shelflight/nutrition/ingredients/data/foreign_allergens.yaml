# The main allergen names in French, Spanish, Italian, German and Dutch, in the format of
# allergens.yaml. They cover partly translated lists; they do not make a foreign list readable.
- allergens: [gluten]
  terms: >-
    ble, froment, orge, seigle, avoine, epeautre, trigo, cebada, centeno, frumento, segale, semola,
    weizen, weizenmehl, gerste, roggen, hafer, dinkel, tarwe, tarwebloem
- allergens: [dairy]
  terms: >-
    lait, yaourt, leche, mantequilla, formaggio, milch, vollmilch, magermilch, vollmilchpulver,
    magermilchpulver, sahne, kase, molke, joghurt, melk, kaas
- allergens: [peanuts]
  terms: arachide, arachidi, cacahuete, cacahuate, erdnuss, erdnusse, pinda
- allergens: [tree_nuts]
  terms: >-
    amande, noisette, cajou, pistache, almendra, avellana, mandorle, nocciole, mandeln, haselnusse,
    hazelnoot, walnoot
- allergens: [soy]
  terms: soja, soia
- allergens: [egg]
  terms: oeuf, huevo, uova, uovo, eier, vollei, eigelb
- allergens: [fish]
  terms: poisson, thon, saumon, anchois, pescado, atun, pesce, tonno, fisch, lachs
- allergens: [shellfish]
  terms: crevette, camaron, camarones, gamberi, garnelen
- allergens: [sesame]
  terms: sesam, sesamo, ajonjoli
