// Model-labelled. When a photo fits two kinds alike, the commoner one wins.

function kinds(ids: string): Set<string> {
  return new Set(ids.trim().split(/\s+/));
}

/** What most homes have. */
export const EVERYDAY = kinds(`
  t-shirt long-sleeve-top tank-top shirt blouse sweater hoodie cardigan blazer
  jacket coat trousers jeans joggers leggings shorts skirt dress socks
  slippers sneakers boots sandals heels dress-shoes handbag backpack wallet
  baseball-cap beanie scarf gloves belt sunglasses necklace earrings bracelet
  ring watch laptop tablet mobile-phone monitor printer router charger
  television remote-control games-console headphones speaker camera fridge
  cooker microwave toaster electric-kettle coffee-maker blender
  washing-machine clothes-iron vacuum-cleaner fan hair-dryer sofa chair
  armchair dining-chair office-chair table dining-table coffee-table
  bedside-table desk bed mattress wardrobe chest-of-drawers cabinet tv-stand
  bookcase frying-pan saucepan kitchen-knife plate bowl mug drinking-glass
  cutlery water-bottle lamp table-lamp desk-lamp floor-lamp rug curtains
  cushion duvet pillow blanket towel mirror clock vase picture-frame candle
  houseplant suitcase umbrella scissors soft-toy board-game drill hammer
  screwdriver bicycle book ripped-jeans sports-sandals
`);

/** What few homes have, or a photo can seldom tell from a commoner kind. */
export const RARE = kinds(`
  thermal-top rugby-shirt strapless-top bodysuit crop-top tunic quarter-zip
  pocket-square
  christmas-sweater poncho dinner-jacket tuxedo overshirt duffle-coat
  ski-trousers hiking-trousers cropped-trousers cycling-shorts wedding-dress
  tracksuit lehenga salwar-kameez kurta dashiki salwar sherwani nehru-jacket
  kaftan abaya thobe kimono yukata cheongsam undershirt petticoat long-johns
  tights pyjamas pyjama-top nightdress onesie sarong baby-clothes uniform
  boiler-suit ski-suit costume mules juttis espadrilles designer-handbag
  hydration-pack fascinator turban braces brooch cufflinks costume-jewellery
  engagement-ring wedding-ring luxury-watch pocket-watch bullion silverware
  single-board-computer landline-phone 3d-printer scanner webcam
  drawing-tablet stylus docking-station walkie-talkie camera-accessory
  dash-cam sat-nav wine-fridge coffee-grinder milk-frother deep-fryer
  bread-maker ice-cream-maker kitchen-gadget soda-maker water-purifier
  clothes-steamer steam-cleaner wood-stove massager chaise-longue daybed
  changing-table drinks-cabinet kitchen-trolley room-divider fine-china
  cocktail-shaker electric-blanket mattress-topper grandfather-clock
  hearing-aid wheelchair hot-tub table-saw wood-router rotary-tool nail-gun
  workshop-machine air-compressor generator hand-plane ride-on-mower
  snow-blower rowing-machine punch-bag archery-bow surfboard paddleboard kayak
  wetsuit life-jacket diving-gear saddle climbing-gear camping-stove telescope
  banjo mandolin sitar harp cello accordion clarinet trombone art-pottery
  memorabilia rare-book mineral typewriter sword souvenir medal caravan boat
  trailer car-accessory
`);
