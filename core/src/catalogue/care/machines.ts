const electronics = {
  maintenance: 'Keep vents and ports free of dust, and install any updates.',
  storage: 'Store it cool and dry, with any battery about half charged.',
  resale: 'Erase any data of yours, and include the cables and the box.',
};

const appliance = {
  maintenance: 'Clean filters and seals, and descale whatever heats water.',
  storage: 'Unplug it, empty it and let it dry before you put it away.',
  resale: 'Clean it, give its model and age, and show it working.',
};

const powerTool = {
  maintenance: 'Blow dust from its vents, and change blunt bits and blades.',
  storage: 'Keep it dry, and bring any batteries in from the frost.',
  resale: 'It sells best complete, with its case and accessories.',
};

export const CARE_OF_MACHINES = {
  electronics,
  computer: {
    ...electronics,
    maintenance:
      'Back it up, install its updates and keep its vents free of dust.',
  },
  battery: {
    ...electronics,
    maintenance:
      'Keep it out of the heat, and do not leave its battery flat for long.',
  },
  screen: {
    maintenance: 'Dust it with a dry microfibre cloth, and never spray it.',
    storage: 'Keep it upright and padded, with nothing pressing on the glass.',
    resale: 'Give its model and size, and photograph it switched on.',
  },
  printer: {
    ...electronics,
    maintenance:
      'Print something every week or two, so that nothing dries or clogs.',
    resale: 'Show a test print, and say what supplies come with it.',
  },
  audio: {
    ...electronics,
    maintenance:
      'Dust it, give it air, and switch it off before changing cables.',
    resale: 'Give its exact model, and let the buyer hear it.',
  },
  camera: {
    maintenance: 'Clean the glass with a blower first, and then a lens cloth.',
    storage:
      'Keep it capped and dry, with silica gel and without its batteries.',
    resale: 'Show the glass against a light, and include the caps and case.',
  },
  appliance,
  fridge: {
    ...appliance,
    maintenance:
      'Vacuum its coils twice a year, and keep the door seals clean.',
    storage: 'Defrost and dry it, and keep it upright with the door ajar.',
  },
  oven: {
    ...appliance,
    maintenance:
      'Wipe up grease before it bakes on, and wash any filters and trays.',
  },
  dishwasher: {
    ...appliance,
    maintenance:
      'Rinse its filter monthly, and clear the holes in the spray arms.',
  },
  toaster: {
    ...appliance,
    maintenance: 'Unplug it and empty the crumb tray every week or so.',
  },
  descale: {
    ...appliance,
    maintenance: 'Descale it every month or two, and more often in hard water.',
  },
  washer: {
    ...appliance,
    maintenance:
      'Run a hot, empty wash monthly, clear its filter and leave the door ajar.',
    storage: 'Drain it, and fit its transit bolts before it is moved.',
  },
  dryer: {
    ...appliance,
    maintenance:
      'Clear the lint after every load, and the vent or condenser regularly.',
  },
  vacuum: {
    ...appliance,
    maintenance:
      'Empty it early, wash its filters and cut hair from the brush.',
  },
  filter: {
    ...appliance,
    maintenance: 'Dust its grilles, and wash or change any filter each season.',
  },
  grooming: {
    ...appliance,
    maintenance:
      'Clean it after use, and do not wind the cord tightly around it.',
  },
  sewing: {
    ...appliance,
    maintenance:
      'Brush out the lint, change the needle often, and oil it as its manual says.',
    storage: 'Keep it dry and under its cover.',
  },
  heating: {
    maintenance: 'Have it serviced, and any flue checked, once a year.',
    storage: 'Keep its vents clear, and whatever can burn well away from it.',
    resale:
      'Give its model, age and service record, and have a fitter take it out.',
  },
  powerTool,
  towed: {
    maintenance: 'Check its tyres, lights and brakes before each trip.',
    storage: 'Keep it locked, on firm ground and under a cover that breathes.',
    resale: 'Give its age, weight and service record.',
  },
  engine: {
    maintenance: 'Clean it after use, and have it serviced once a year.',
    storage:
      'Keep it under cover, without stale fuel and with any battery charged.',
    resale: 'Give its age and service record, and show it starting from cold.',
  },
  machine: {
    ...appliance,
    maintenance:
      'Wipe off sweat, and tighten and lubricate it as its manual says.',
    storage: 'Keep it indoors, since damp rusts its bearings and electronics.',
  },
};
