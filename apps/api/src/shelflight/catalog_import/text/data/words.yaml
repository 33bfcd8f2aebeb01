# Words that keep this spelling in names, brands and ingredient lists.
fixed_spellings:
  [BBQ, BHA, BHT, BPA, CMC, DATEM, DHA, D&C, EDTA, EPA, FD&C, GMO, GMOs, HCl, HPMC, IQF, MCT, MSG,
   "M&M's", PGPR, pH, rBST, TBHQ, USA, USDA]

# Words that keep this spelling in names and brands only.
title_spellings:
  [AA, ABC, BCAA, DOP, EAS, EVOO, EZ, HEB, IGA, IGP, II, III, IPA, NY, OJ, PDO, UHT, UK, 7UP, RXBAR,
   DeLallo, DiGiorno, GoMacro, LaCroix, ShopRite, SpaghettiOs, StarKist, SweeTarts, WinCo,
   Dr, Jr, Mr, Mrs, Ms, Mt, Mtn, St]

# Words that are lower case inside a name or brand.
minor_words:
  [a, al, an, and, at, au, by, con, de, di, en, for, from, in, "n", of, "on", or, the, to, with, "y"]

# Legal forms and sales divisions that are removed from the end of a company name.
company_suffixes:
  [ag, b.v, c.v, co, company, corp, corporation, gmbh, inc, incorporated, l.c, l.l.c, l.l.p, l.p,
   limited, ltd, ltda, n.v, north america, operating, operations, plc, pty, pvt, s.a, s.a. de c.v,
   s.a.s, s.l, s.p.a, s.r.l, sales, u.s, u.s.a]

# Singular nouns by which a company's name differs from its brand, as in "Tyson Foods".
company_nouns:
  [brand, enterprise, food, group, international, market, product, store, supermarket]

# Values that sources use in place of an empty brand.
brand_placeholders:
  ["", n/a, na, nan, no brand, no brand owner supplied for new zealand data, none, not a branded item,
   "null", unbranded, unknown]
