- code: E129
  name: Red 40
  concern: A 2007 UK study linked mixes of dyes, including this one, to hyperactivity in some children.
  terms: [red 40, red no 40, e 129]
