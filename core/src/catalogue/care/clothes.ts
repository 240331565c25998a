const clothing = {
  maintenance: 'Wash it cool and inside out, and dry it in the air.',
  storage: 'Put it away clean and fully dry, with room to breathe.',
  resale: 'List it as its season starts, with the size and fabric label.',
};

const precious = {
  maintenance: 'Have clasps, settings, seals and stitching checked every year.',
  storage: 'Keep it in its own box or dust bag, away from damp and sunlight.',
  resale: 'The box, papers and receipt prove it is genuine and lift the price.',
};

export const CARE_OF_CLOTHES = {
  clothing,
  knitwear: {
    ...clothing,
    maintenance: 'Air it between wears, wash it cool and dry it flat.',
    storage:
      'Fold it, as hangers stretch knits, and store it clean against moths.',
  },
  outerwear: {
    ...clothing,
    maintenance: 'Brush and air it, and clean it by its label once a season.',
    storage: 'Hang it on a broad hanger with its pockets empty.',
  },
  tailoring: {
    maintenance:
      'Brush and steam it, rest it a day between wears, and dry-clean it seldom.',
    storage: 'Hang it on a shaped hanger, in a cover that breathes.',
    resale:
      'Give its measurements as well as its size, and say if it was altered.',
  },
  denim: {
    ...clothing,
    maintenance:
      'Wash denim seldom, cold and inside out, and never tumble it hot.',
  },
  delicate: {
    ...clothing,
    maintenance: 'Wash it by hand or dry-clean it, and steam out creases.',
    storage: 'Keep it out of the light, in tissue paper or a cotton cover.',
  },
  technical: {
    ...clothing,
    maintenance: 'Wash it cool with no fabric softener, which clogs the cloth.',
  },
  leather: {
    maintenance:
      'Wipe it with a damp cloth, dry it away from heat and condition it yearly.',
    storage:
      'Keep it in a cloth bag, never plastic, away from damp and sunlight.',
    resale:
      'Photograph the corners, lining and fittings, where wear shows first.',
  },
  footwear: {
    maintenance:
      'Brush off dirt, dry them away from heat, and mend soles early.',
    storage: 'Stuff the toes with paper so that they keep their shape.',
    resale: 'Clean them, give the size and photograph the soles.',
  },
  bag: {
    maintenance:
      'Empty it now and then, wipe it out, and mend zips and straps early.',
    storage: 'Put it away empty and dry, stuffed so that it keeps its shape.',
    resale: 'Give its measurements, and photograph the inside and the corners.',
  },
  accessory: {
    ...clothing,
    maintenance: 'Wipe or brush off marks while they are fresh.',
    storage: 'Keep it in a dust bag or case, where nothing can crush it.',
  },
  precious,
  jewellery: {
    maintenance:
      'Clean it with a soft cloth, and have clasps and settings checked yearly.',
    storage:
      'Keep each piece apart in a soft pouch, so that none scratches another.',
    resale: 'Note the hallmark and weight, and ask more than one dealer.',
  },
  watch: {
    ...precious,
    maintenance: 'Have its seals tested with each new battery or service.',
    storage: 'Keep it in its box, away from magnets and damp.',
  },
};
