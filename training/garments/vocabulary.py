"""What the network's outputs stand for, in order. Imaging's vocabulary.ts must agree."""

TYPES_OF_LABEL = {
    "t-shirt": ("t-shirt",),
    "polo": ("polo",),
    "shirt": ("shirt",),
    "blouse": ("blouse",),
    "undershirt": ("tank",),
    "top": ("tank",),
    "longsleeve": ("long-sleeve", "sweater"),
    "hoodie": ("hoodie",),
    "blazer": ("blazer",),
    "outwear": ("jacket", "coat"),
    "pants": ("trousers", "jeans", "leggings"),
    "shorts": ("shorts",),
    "skirt": ("skirt",),
    "dress": ("dress",),
    "shoes": ("sneakers", "boots", "sandals", "heels", "shoes"),
    "hat": ("hat",),
}
FAMILIES = tuple(dict.fromkeys(TYPES_OF_LABEL.values()))
TYPES = tuple(kind for family in FAMILIES for kind in family)
# The last type score is "no garment".
NO_GARMENT = len(TYPES)

# Each colour and pattern, with the words that the teacher is asked in.
COLOURS = {
    "black": ("black",),
    "white": ("white",),
    "cream": ("cream",),
    "grey": ("grey", "dark grey", "light grey"),
    "beige": ("beige", "tan"),
    "brown": ("brown",),
    "navy": ("navy blue",),
    "blue": ("blue", "light blue", "royal blue"),
    "teal": ("teal", "turquoise"),
    "green": ("green", "dark green", "light green"),
    "olive": ("olive green",),
    "yellow": ("yellow", "mustard yellow"),
    "orange": ("orange",),
    "red": ("red",),
    "burgundy": ("burgundy",),
    "pink": ("pink", "light pink", "hot pink"),
    "purple": ("purple", "lilac"),
    "multi": ("multicolored",),
}
PATTERNS = {
    "solid": ("plain", "solid color", ""),
    "striped": ("striped",),
    "checked": ("plaid", "checkered"),
    "dotted": ("polka dot",),
    "floral": ("floral print",),
    "graphic": ("graphic print", "slogan print"),
    "patterned": ("geometric patterned", "camouflage", "leopard print", "all-over patterned"),
}
