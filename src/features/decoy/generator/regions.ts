export const SHOP_KINDS = [
  'grocer',
  'cafe',
  'eatery',
  'kiosk',
  'chemist',
  'store',
  'outfitter',
  'online',
  'delivery',
  'carrier',
  'fuel',
  'fare',
] as const;

export type ShopKind = (typeof SHOP_KINDS)[number];

/** Chains found all over a currency's area, in the order of SHOP_KINDS. A model wrote these from memory. */
// prettier-ignore
const CHAINS: Record<string, string> = {
  USD: "Aldi,Trader Joe's,Walmart,Whole Foods,Target|Starbucks,Dunkin,Panera|Chipotle,McDonalds,Subway,Taco Bell,Wendy's,Chick-fil-A,Panda Express,Five Guys|7-Eleven,Circle K,CVS|CVS,Walgreens|Target,Walmart,IKEA,HomeGoods|Old Navy,TJ Maxx,Uniqlo,Kohl's|Amazon|DoorDash,Uber Eats,Grubhub|T-Mobile,Verizon,Mint Mobile|Shell,Exxon,Chevron|bus,train",
  CAD: "No Frills,Superstore,Walmart,FreshCo,Sobeys|Tim Hortons,Starbucks,Second Cup|A&W,McDonalds,Subway,Harvey's,Freshii,Wendy's|Circle K,Dollarama|Shoppers,Rexall|Canadian Tire,Walmart,IKEA|Winners,Old Navy,Mark's|Amazon|Skip,Uber Eats,DoorDash|Koodo,Fido,Freedom Mobile|Petro-Canada,Esso|bus,transit",
  GBP: "Tesco,Sainsbury's,Lidl,Aldi,Co-op,Asda,Morrisons|Costa,Pret,Caffe Nero,Greggs|McDonalds,Subway,KFC,Pret,Leon|corner shop,Tesco Express,Spar|Boots,Superdrug|Argos,B&M,Dunelm,IKEA|Primark,Uniqlo,TK Maxx,M&S|Amazon,eBay|Deliveroo,Just Eat|giffgaff,EE,O2|Shell,BP|bus,train",
  EUR: "Lidl,Aldi,Spar|bakery,cafe,Starbucks|McDonalds,Burger King,Subway,KFC|kiosk,Spar|pharmacy,drugstore|IKEA,Action|H&M,Decathlon,Zara,C&A|Amazon|Uber Eats,Wolt|Vodafone|Shell,Total|bus,tram,train",
  AUD: "Coles,Woolies,Aldi,IGA|cafe,McCafe|Maccas,GYG,Subway,Grill'd,Hungry Jacks|7-Eleven,servo|Chemist Warehouse,Priceline|Kmart,Big W,IKEA|Uniqlo,Cotton On,Kmart|Amazon,eBay|Uber Eats,DoorDash|Optus,Telstra,amaysim|Ampol,BP|bus,train",
  NZD: "Pak'nSave,New World,Woolworths|cafe,bakery|McDonalds,Subway,BurgerFuel|dairy|Chemist Warehouse,Unichem|Kmart,The Warehouse,Briscoes|Farmers,Cotton On|Trade Me,Mighty Ape|Uber Eats|Skinny,Spark|Z,BP|bus",
  CHF: 'Migros,Coop,Denner,Lidl|bakery,cafe|Migros Take Away,Coop Restaurant,McDonalds|k kiosk,Selecta|Amavita,Müller|IKEA,Manor|H&M,Decathlon|Galaxus|Just Eat|Salt,Sunrise|Avia,Migrol|bus,SBB',
  PLN: 'Biedronka,Lidl,Kaufland,Dino|cafe,Costa|McDonalds,KFC,Pasibus|Żabka|Rossmann,apteka|IKEA,Pepco,Action|Reserved,Decathlon|Allegro|Pyszne,Glovo|Play,Orange|Orlen|bus,tram',
  INR: "DMart,Blinkit,Zepto,BigBasket,kirana|cafe,canteen|Dominos,KFC,McD,Subway|bakery,shop|Apollo,medical shop|DMart,Reliance|Zudio,Myntra,Decathlon|Amazon,Flipkart|Swiggy,Zomato|Jio recharge,Airtel recharge|HP,Indian Oil|auto,bus,metro",
  JPY: "Aeon,Life,Seiyu,Gyomu Super|Doutor,Starbucks,Tully's|Sukiya,Matsuya,Saizeriya,CoCo Ichi,Mos Burger|Lawson,FamilyMart,7-Eleven|Welcia,Matsukiyo|Nitori,Muji,Donki|Uniqlo,GU|Amazon,Rakuten|Uber Eats|ahamo,UQ mobile|Eneos|train,bus",
  SGD: "FairPrice,Sheng Siong,Giant|Ya Kun,Toast Box,kopitiam|McDonalds,Koufu,Subway,KFC|7-Eleven,Cheers|Guardian,Watsons|IKEA,Mr DIY|Uniqlo,Decathlon|Shopee,Lazada|GrabFood,foodpanda|Singtel,giga|Shell|MRT,bus",
  MYR: "Lotus's,99 Speedmart,Aeon|ZUS,kopitiam|McD,KFC,mamak|7-Eleven,FamilyMart|Watsons,Guardian|Mr DIY,IKEA|Uniqlo,Padini|Shopee,Lazada|GrabFood|Hotlink,U Mobile|Petronas|bus,LRT",
  PHP: 'Puregold,SM,Robinsons|Dunkin,Pickup Coffee|Jollibee,McDo,Chowking,Mang Inasal|7-Eleven,sari-sari|Mercury Drug,Watsons|SM,Mr DIY|Bench,Uniqlo|Shopee,Lazada|GrabFood,foodpanda|Globe load,Smart load|Petron|jeep,trike,bus',
  IDR: 'Superindo,pasar,Hypermart|Kopi Kenangan,Janji Jiwa|KFC,HokBen,Solaria|Indomaret,Alfamart|Guardian,apotek|Mr DIY,Informa|Uniqlo,Matahari|Shopee,Tokopedia|GoFood,GrabFood|Telkomsel,XL|Pertamina|Gojek,bus',
  BRL: "Carrefour,Assaí,Atacadão|padaria|McDonalds,Subway,Giraffas|padaria|Drogasil,Pague Menos|Americanas,Magalu|Renner,C&A|Mercado Livre,Shopee|iFood|Vivo,Claro|Ipiranga|bus",
  MXN: 'Soriana,Bodega Aurrera,Chedraui|Starbucks,cafe|Subway,Vips,KFC|Oxxo,7-Eleven|Farmacia Guadalajara,Similares|Walmart,Coppel|Suburbia,C&A|Mercado Libre,Amazon|Rappi,DiDi Food|Telcel|Pemex|bus',
  ZAR: "Checkers,Pick n Pay,Spar,Woolies|Vida,Seattle|KFC,Steers,Nando's|garage shop|Clicks,Dis-Chem|Game,Mr Price Home|Mr Price,Pep|Takealot|Mr D,Uber Eats|Vodacom,MTN|Engen|taxi,bus",
};

const ANYWHERE =
  'supermarket,market,corner shop|cafe,bakery|canteen,food court|kiosk|pharmacy|||online||||bus';

/** What is eaten out there instead of the usual dishes, then what is in its kitchens. Priced as GOODS are. */
// prettier-ignore
const FOODS: Record<string, string> = {
  INR: 'thali 9, biryani 16, dosa 6, idli 3.6, paratha 5, fried rice 10, momos 6, pav bhaji 7, roll 6.5, chole bhature 8|curd 2.6, atta 18!, paneer 7, maggi 2, dal 9!, coriander .8~, ghee 22!, poha 3.5',
  JPY: 'ramen 14, bento 8.5, udon 8, curry 12, soba 9, onigiri 4.6, teishoku 14, sushi 22, gyoza 9|tofu 1.3, natto 1.6, miso 5!, mugicha 2.8, moyashi .6',
  SGD: 'chicken rice 4.8, cai fan 4.6, laksa 6, ban mian 5.5, yong tau foo 7, nasi lemak 5, prata 3.8, mala 12|kaya 3.6!, milo 7!, tofu 1.2, kailan 1.8',
  MYR: 'nasi lemak 6, mixed rice 9, roti canai 3.5, mee goreng 7, chicken rice 8, nasi kandar 12, laksa 8.5|milo 14!, maggi 5, gardenia 3, santan 3',
  IDR: 'nasi goreng 10, nasi padang 12, bakso 9, mie ayam 8, soto 9.5, ayam geprek 10, sate 14, gado gado 8.5|indomie 1.9, tempe 3, aqua galon 11, kecap 6!, cabe 5~',
  MXN: 'tacos 11, torta 8, comida corrida 12, quesadillas 8, chilaquiles 12, tamales 5, pozole 14|tortillas 2.8, frijol 4.6, queso 7~, garrafon 6',
};

const PLAIN_DISHES =
  'rice and chicken 11, noodles 9, soup 7, sandwich 7.5, fried rice 9, pizza 19, burger 14, fish 15';
const WESTERN = 'USD CAD GBP EUR AUD NZD CHF PLN SEK NOK DKK ISK CZK HUF RON ZAR'.split(' ');

export function regionOf(currency: string, { chains }: { chains: boolean }) {
  const columns = ((chains && CHAINS[currency]) || ANYWHERE).split('|');
  const western = WESTERN.includes(currency);
  const [dishes, pantry] = western ? [] : (FOODS[currency] ?? PLAIN_DISHES).split('|');
  return {
    western,
    /** There tax is added at the till, and pay often comes every two weeks. */
    northAmerican: currency === 'USD' || currency === 'CAD',
    dishes,
    pantry,
    shopsOf: (kind: ShopKind) => columns[SHOP_KINDS.indexOf(kind)]?.split(',').filter(Boolean) ?? [],
  };
}
