/**
 * What people buy, with a model-made guess at its price in US dollars. Nothing here implies a person, a pet, a
 * child, a trip, a vice or a condition, or is large enough to be missed at home.
 * `a/b` is the North American word, then the other. `~` marks what is weighed, and `!` what lasts for months.
 */
export const GOODS = {
  staples: `milk 2.6, eggs 3.9, bread 2.8, bananas 1.6~, rice 3.8!, onions 1.9~, tomatoes 2.7~, yogurt/yoghurt 2.4,
    chicken 7.4~, apples 3.6~, potatoes 3.2~, oil 6.5!, tea 3.6!, coffee 8.2!, sugar 2.7!, flour 2.6!, garlic .8~,
    carrots 1.5~, cucumber 1, oranges 3.8~, juice 3.4, noodles 1.6, spinach 2.5, lemons 1.6~, grapes 4.7~, salt 1.1!,
    veggies/veg 6~, fruit 5.5~, cookies/biscuits 2.4, mushrooms 2.5, cabbage 2.1~, ginger .9~, honey 6!, water 1.4`,
  western: `pasta 1.5, cheese 4.6, butter 4.2, oat milk 3.6, cereal 4.1, peanut butter 3.4!, tortillas/wraps 2.6,
    frozen peas 1.9, frozen pizza 4.8, tuna 1.5, avocados 3.1, salad 2.8, hummus 3.1, pesto 3.3, oats 2.7!, feta 3.4,
    blueberries 3.9, peppers 2.8~, chickpeas 1.1, broccoli 2.1~, mayo 3.8!, olive oil 9.4!, soup 2.6, salmon 9.5~,
    pasta sauce 2.8, crackers 2.9, mozzarella 2.9, granola 4.6, seltzer/sparkling water 3.4, jam 3.2!, beans 1.2`,
  drinks:
    'coffee 3.2, latte 5.1, iced coffee 4.6, cappuccino 4.7, americano 3.8, tea 2.9, mocha 5.5, hot chocolate 4.2',
  bakes: 'croissant 3.3, muffin 3.4, cookie 2.6, donut 1.9, bun 2.1, brownie 3.6',
  snacks: `chips/crisps 2, chocolate 1.8, gum 1.6, water 1.5, coke 2.3, coke zero 2.3, red bull 3.1, smoothie 3.4,
    snickers 1.6, kitkat 1.5, peanuts 1.9, iced tea 2.2, mints 1.4, pringles 2.7, sprite 2.2, oreos 2.9, twix 1.6`,
  cravings: 'coke 2.3, coke zero 2.3, red bull 3.1, monster 2.9, iced tea 2.2, water 1.5, chocolate 1.8',
  lunches:
    'sandwich 8.4, salad 11, wrap 8.9, soup 6.2, burrito 11.4, falafel 9, sushi 12, pizza slice 4.2, pasta 11',
  dinners:
    'pizza 18, thai 21, chinese 19, burger 15, indian 23, noodles 14, sushi 24, fried chicken 13, tacos/kebab 12',
  toiletries: `shampoo 6.4, toothpaste 3.7, deodorant 5.2, body wash/shower gel 4.9, floss 2.8, soap 2.4,
    toothbrush 3.3, lip balm 2.7, hand cream 4.6, mouthwash 5.3, sunscreen 10, face wash 7.8`,
  remedies:
    'ibuprofen 4.6, tylenol/paracetamol 3.4, vitamin D 8.5, bandaids/plasters 3.6, cough drops 3, eye drops 7.5',
  supplies: `toilet paper 8.4, dish soap 3, trash bags/bin bags 5.6, detergent 11, sponges 2.3, foil 3.7, bleach 3.1,
    paper towels/kitchen roll 4.9, batteries 6.8, tissues 2.2, light bulb 4.4, dish brush 2.9, cleaning spray 3.8`,
  homeware: `frying pan 27, pillow 19, towels 24, hangers 7, tupperware 12, can opener 6, mug 6, peeler 4, hooks 5,
    cutting board/chopping board 13, water filters 22, mop head 8, scissors 6, water bottle 17, ice tray 3,
    dish towels/tea towels 9, pillowcases 12, lunch box 11, candle 9, strainer 7, lint roller 4`,
  clothes: `socks 11, t-shirt 15, jeans 48, sneakers/trainers 74, sweater/jumper 39, belt 19, hoodie 36, jacket 89,
    slippers 16, 2 t-shirts 26, insoles 10, shoelaces 4, sweatpants/joggers 27, rain jacket 64, shirt 31, cap 16`,
  gadgets: `usb-c cable 9, phone case 15, screen protector 8, earbuds 34, charger 19, power bank 27, mouse 21,
    extension cord/extension lead 13, hdmi cable 9, headphones 85, mouse pad 8, usb stick 12, adapter 11`,
  pastimes:
    'book 15, used book 5, notebook 6, pens 4, puzzle 17, magazine 7, sketchbook 11, playing cards 4, 2 books 27',
  shows: 'movie ticket/cinema 13.5, movie + popcorn/cinema + popcorn 21, museum 11, pool/swimming 6',
  trifles: 'bag .15, printing .6, stamp .9, photocopy .3, envelopes 1.4, tape 1.9, pen 1.2, glue 2.2',
};

/** Small stories: each step is a topic, a note, a price, and the hours after the first step. */
export const STORIES = [
  'health: cold meds 8.9 +0; groceries: lemon honey ginger 7.6 +1; health: more tissues 2.4 +49; health: cough syrup 8 +73',
  'household: wall anchors/wall plugs 3.4 +0; household: screwdriver 7 +0; household: longer screws 2.7 +24',
  'household: drain cleaner 6.8 +0; household: plunger 8.5 +46',
  'groceries: stuff for banana bread 9.4 +0; household: loaf pan/loaf tin 8 +1; groceries: baking powder 1.7 +3',
  'groceries: chili stuff/soup stuff 14 +0; household: freezer bags 4.2 +20',
  'shopping: umbrella 12 +0',
  'gadgets: phone screen repair 115 +0; gadgets: new screen protector 11 +0',
  'household: oven cleaner, gloves 9.6 +0; household: storage bins/storage tubs 21 +22',
  'groceries: curry ingredients 16 +0; groceries: coconut milk 2.1 +2',
  'household: bulb for kitchen 5.2 +0; household: bulb (right size) 5.9 +26',
  'clothes: shoe repair 22 +0; clothes: shoe polish 5 +70',
  'household: ant traps 5.8 +0; household: ant spray 6.9 +96',
  'household: super glue 3.3 +0; household: new bowl 6 +50',
  'clothes: zipper repair/zip repair 14 +0; household: needle and thread 3 +1',
  'groceries: pancake stuff 8.2 +0; household: spatula 4.5 +0',
  'shopping: watch battery 11 +0',
];
