/** What people write beside an amount, and the currencies that they mean by it. Plurals in -s need no entry. */
const WORDS: [words: string, currencies: string][] = [
  [
    '$ dollar buck dólar dólares',
    'USD AUD CAD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD',
  ],
  ['$ peso', 'ARS CLP COP CUP DOP MXN UYU'],
  ['$', 'BRL CVE MOP NIO TOP WST USDT USDC'],
  ['€ e euro eura евро ευρώ', 'EUR'],
  ['£ pound quid', 'GBP EGP FKP GIP LBP SDG SHP SSP SYP'],
  ['¥ 円 圓 えん yen', 'JPY'],
  ['¥ rmb yuan 人民币', 'CNY'],
  ['元 圆 圓 块 塊 块钱 蚊', 'CNY TWD HKD MOP SGD'],
  ['nt ntd', 'TWD'],
  ['₩ 원 won', 'KRW'],
  ['₹', 'INR'],
  ['rs re rupee रु रू रुपये रुपए روپے ரூ රු', 'INR PKR LKR NPR MUR SCR'],
  ['৳ tk taka টাকা', 'BDT'],
  ['rp rupiah', 'IDR'],
  ['rm ringgit', 'MYR'],
  ['₫ đ d vnđ đồng dong', 'VND'],
  ['฿ บาท บ baht', 'THB'],
  ['₱ p peso piso', 'PHP'],
  ['₽ р руб рубль рубля рублей', 'RUB BYN'],
  ['₴ грн гривень гривні', 'UAH'],
  ['₸ тг тенге теңге', 'KZT'],
  ["сум сўм so'm сом", 'UZS KGS'],
  ['₺ tl lira', 'TRY'],
  ['zł zl złoty złote złotych', 'PLN'],
  ['kč kc korun', 'CZK'],
  ['ft forint', 'HUF'],
  ['lei leu', 'RON MDL'],
  ['лв лева', 'BGN'],
  ['din dinara дин ден', 'RSD MKD'],
  ['km', 'BAM'],
  ['kr krone kroner krona kronor krónur', 'SEK NOK DKK ISK'],
  ['fr sfr franken franc', 'CHF'],
  ['f fcfa cfa franc', 'XAF XOF'],
  ['r$ real reais', 'BRL'],
  ['s/ sol soles', 'PEN'],
  ['b/', 'PAB'],
  ['bs', 'BOB VES'],
  ['₲ gs', 'PYG'],
  ['q quetzales', 'GTQ'],
  ['₪ nis shekel ש"ח ש״ח שח שקל שקלים', 'ILS'],
  ['le l.e ج ج.م جنيه', 'EGP'],
  ['dh dirham د.إ د.م درهم', 'AED MAD'],
  ['sr qr ro riyal rial ر.س ر.ق ر.ع ريال ریال', 'SAR QAR OMR YER IRR'],
  ['kd bd jd dt da dinar د.ك د.ب د.أ د.ت دج دينار', 'KWD BHD JOD TND DZD IQD LYD'],
  ['₦ n naira', 'NGN'],
  ['gh₵ gh¢ cedi', 'GHS'],
  ['r rand', 'ZAR'],
  ['sh ksh tsh ush shilling bob', 'KES TZS UGX'],
  ['br birr ብር', 'ETB'],
];

export const currencyWords = (currency: string): string[] =>
  WORDS.filter(([, currencies]) => currencies.split(' ').includes(currency)).flatMap(([words]) =>
    words.split(' '),
  );

/** Whether a sign, such as €, is known to stand for other money than this. */
export const isForeignSign = (sign: string, currency: string): boolean =>
  !currencyWords(currency).includes(sign) && WORDS.some(([words]) => words.split(' ').includes(sign));
