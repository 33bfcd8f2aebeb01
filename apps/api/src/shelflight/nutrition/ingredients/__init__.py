"""Rules that read an ingredient list: allergens, additives and diet tags."""
