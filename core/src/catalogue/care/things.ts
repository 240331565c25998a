const general = {
  maintenance: 'Clean it and look it over once a year, while faults are small.',
  storage: 'Keep it clean and dry, in a labelled box off the floor.',
  resale: 'Clean it, photograph it in daylight and show any flaws.',
};

const furniture = {
  maintenance: 'Tighten its fittings yearly and wipe up spills at once.',
  storage: 'Keep it from sun and radiators. Cover it with cloth, not plastic.',
  resale: 'Give its measurements and list it locally, for collection.',
};

const sports = {
  maintenance: 'Check moving parts, straps and fastenings before each season.',
  storage: 'Put it away clean and dry, and out of the sun.',
  resale: 'List it just before its season starts, and give the size.',
};

const instrument = {
  maintenance: 'Wipe it down after playing, and have it looked over yearly.',
  storage: 'Keep it in its case, away from radiators, damp and cold.',
  resale: 'Give its maker, model and serial number, with a recording of it.',
};

const collectible = {
  maintenance: 'Dust it gently. Polishing or restoring can lower its value.',
  storage: 'Keep it at a steady temperature, in acid-free packing.',
  resale: 'Go by prices that others have sold for, and keep the packaging.',
};

export const CARE_OF_THINGS = {
  general,
  furniture,
  upholstery: {
    ...furniture,
    maintenance:
      'Vacuum it, turn its cushions, and blot spills without rubbing.',
  },
  mattress: {
    ...furniture,
    maintenance: 'Use a protector, and turn it head to foot every few months.',
    storage: 'Keep it flat and dry in a mattress bag, with nothing on top.',
  },
  outdoor: {
    ...furniture,
    maintenance: 'Wash it each spring, and treat rust or bare wood early.',
    storage: 'Cover it or bring it in for the winter, once it is dry.',
  },
  rug: {
    ...furniture,
    maintenance:
      'Vacuum it gently, blot spills, and turn it yearly to even the wear.',
    storage: 'Roll it, clean and dry, and wrap it in cloth against moths.',
  },
  linen: {
    ...general,
    maintenance: 'Wash it by its label, and dry it fully.',
    storage: 'Fold it into a cotton bag, somewhere dry and airy.',
  },
  cookware: {
    ...general,
    maintenance: 'Let it cool before washing it, and dry it at once.',
    storage: 'Put a cloth between pans that are stacked.',
  },
  tableware: {
    ...general,
    maintenance: 'Wash anything gilded, wooden or fine by hand.',
    storage: 'Wrap each piece, and pack plates on their edges.',
  },
  blade: {
    ...general,
    maintenance: 'Clean and dry it by hand, and sharpen it before it is blunt.',
    storage: 'Keep the edge covered, dry and out of children’s reach.',
  },
  lighting: {
    ...general,
    maintenance:
      'Dust it when it is off and cold, and check its cord for wear.',
    storage: 'Take out the bulbs, and pack any shade by itself.',
  },
  ornament: {
    ...general,
    maintenance: 'Dust it with a soft brush or a dry cloth.',
    storage: 'Wrap it by itself, in a box with nothing heavy on top.',
  },
  plant: {
    ...general,
    maintenance: 'Water when the top of the soil is dry, and let it drain.',
    storage: 'Keep it in the light and out of the frost.',
  },
  safety: {
    maintenance:
      'Check it every month, and replace it by the date marked on it.',
    storage: 'Keep it where it can be reached at once.',
    resale: 'Do not pass it on once it is damaged or out of date.',
  },
  tool: {
    maintenance: 'Clean it after use, keep edges sharp and oil bare metal.',
    storage: 'Keep it dry and off the floor, so that it does not rust.',
    resale: 'Tools sell best in sets, cleaned of rust.',
  },
  sports,
  bicycle: {
    maintenance:
      'Keep the tyres pumped and the chain oiled, and check the brakes.',
    storage:
      'Keep it dry and locked to something fixed, and note its frame number.',
    resale: 'List it in spring, with the frame size and any recent service.',
  },
  helmet: {
    ...sports,
    maintenance:
      'Look it over before each use, and replace it after any hard fall.',
    resale: 'Damage can be hidden, so never pass it on after a fall.',
  },
  board: {
    ...sports,
    maintenance:
      'Rinse it in fresh water after use, and mend small damage early.',
  },
  camping: {
    ...sports,
    maintenance: 'Clean and air it after each trip.',
    storage: 'Store it loose and bone dry, or it will grow mildew.',
  },
  instrument,
  strings: {
    ...instrument,
    maintenance:
      'Wipe the strings after playing, and change them when they sound dull.',
  },
  piano: {
    ...instrument,
    maintenance: 'Have it tuned once or twice a year.',
    storage: 'Stand it by an inside wall, away from sun and radiators.',
  },
  wind: {
    ...instrument,
    maintenance:
      'Dry it after playing, and have its pads, reeds or valves checked yearly.',
  },
  book: {
    maintenance: 'Dust it now and then, and never mend paper with sticky tape.',
    storage: 'Shelve it upright, away from sunlight and outside walls.',
    resale: 'Look up its barcode for a price. Sets sell better than singles.',
  },
  disc: {
    maintenance: 'Hold it by the edges, and clean it with a soft, dry cloth.',
    storage: 'Keep it upright in its sleeve, away from heat.',
    resale:
      'Look up its catalogue number, since editions differ widely in price.',
  },
  toy: {
    maintenance: 'Clean it now and then, and check for loose or broken parts.',
    storage: 'Take out any batteries, and bag small pieces together.',
    resale: 'Say whether it is complete, and list it before the holidays.',
  },
  baby: {
    maintenance:
      'Check its straps, catches and screws often, and watch for recalls.',
    storage: 'Put it away washed and dry, with its fittings and instructions.',
    resale: 'Give its age and model, so that a buyer can check for recalls.',
  },
  collectible,
  art: {
    ...collectible,
    maintenance:
      'Keep it out of direct sun and steam, and dust it with a soft brush.',
    resale:
      'Photograph the signature and the back, and say where it came from.',
  },
  wine: {
    maintenance: 'Check the seal and the level once a year.',
    storage: 'Keep it cool and dark: wine on its side, and spirits upright.',
    resale:
      'Selling alcohol often needs a licence, so ask a merchant or an auction house.',
  },
  keepsake: {
    ...general,
    maintenance:
      'Handle it with clean, dry hands, and dust it with a soft brush.',
    storage: 'Use an acid-free box in a lived-in room, not a loft or cellar.',
  },
};
