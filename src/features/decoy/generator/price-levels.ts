/**
 * For each currency: roughly what a plain lunch out costs, and the finest step that people write down.
 * These are model-made estimates of the order of magnitude, not statistics; each draw varies around them.
 */
const TABLE = `
  AED 35 0.25      AFN 170 5        ALL 800 10       AMD 3500 10      AOA 4000 50      ARS 15000 10
  AUD 23 0.01      AWG 28 0.05      AZN 11 0.01      BAM 12 0.05      BBD 28 0.01      BDT 230 1
  BGN 17 0.01      BHD 2.8 0.005    BIF 7000 100     BMD 32 0.01      BND 8 0.05       BOB 28 0.1
  BRL 32 0.01      BSD 20 0.01      BTN 230 5        BWP 70 0.05      BYN 18 0.01      BZD 13 0.05
  CAD 21 0.01      CDF 9000 100     CHF 26 0.05      CLP 7500 10      CNY 35 0.1       COP 20000 50
  CRC 4500 5       CUP 700 5        CVE 500 5        CZK 210 1        DJF 1000 10      DKK 125 0.05
  DOP 380 1        DZD 450 5        EGP 130 0.5      ERN 70 1         ETB 250 1        EUR 13 0.01
  FJD 13 0.05      FKP 13 0.01      GBP 13 0.01      GEL 20 0.05      GHS 45 0.5       GIP 13 0.01
  GMD 200 5        GNF 30000 500    GTQ 42 0.25      GYD 1300 20      HKD 90 0.1       HNL 150 1
  HTG 500 5        HUF 3500 5       IDR 32000 100    ILS 65 0.1       INR 230 1        IQD 7000 250
  IRR 2800000 10000 ISK 3200 1      JMD 1200 5       JOD 4 0.05       JPY 1200 1       KES 450 1
  KGS 380 1        KHR 12000 100    KMF 1500 25      KPW 15000 100    KRW 12000 10     KWD 3 0.005
  KYD 20 0.01      KZT 3200 5       LAK 45000 1000   LBP 650000 5000  LKR 800 5        LRD 500 5
  LSL 70 0.1       LYD 20 0.25      MAD 42 0.5       MDL 130 0.05     MGA 8000 100     MKD 380 1
  MMK 6000 50      MNT 18000 50     MOP 80 0.1       MRU 130 5        MUR 260 1        MVR 100 1
  MWK 5000 50      MXN 140 0.5      MYR 20 0.05      MZN 300 1        NAD 100 0.05     NGN 2800 50
  NIO 160 1        NOK 210 0.1      NPR 280 5        NZD 24 0.01      OMR 2.8 0.005    PAB 8 0.01
  PEN 16 0.1       PGK 22 0.1       PHP 220 0.25     PKR 600 5        PLN 38 0.01      PYG 30000 50
  QAR 38 0.25      RON 42 0.01      RSD 850 1        RUB 600 1        RWF 2500 50      SAR 32 0.05
  SBD 50 1         SCR 130 1        SDG 6000 100     SEK 145 1        SGD 17 0.05      SHP 9 0.01
  SLE 50 1         SOS 2000 100     SRD 200 1        SSP 10000 100    STN 100 1        SVC 45 0.05
  SYP 400 5        SZL 75 0.1       THB 130 1        TJS 35 0.5       TMT 45 0.5       TND 11 0.05
  TOP 16 0.1       TRY 380 0.25     TTD 55 0.05      TWD 200 1        TZS 5500 100     UAH 240 0.1
  UGX 8000 100     USD 17 0.01      UYU 480 1        UZS 50000 100    VES 2500 1       VND 60000 500
  VUV 800 10       WST 16 0.1       XAF 1800 25      XCD 25 0.05      XCG 26 0.05      XOF 1600 25
  XPF 1900 5       YER 1500 50      ZAR 120 0.01     ZMW 70 0.5       ZWG 130 1`;

export const PRICE_LEVELS: ReadonlyMap<string, { lunch: string; step: string }> = new Map(
  [...TABLE.matchAll(/(\w+) (\S+) (\S+)/g)].map(([, code = '', lunch = '', step = '']) => [
    code,
    { lunch, step },
  ]),
);

/** Where the weekend is Friday and Saturday. */
export const FRIDAY_OFF = 'AFN BDT BHD DZD EGP ILS IQD IRR JOD KWD LYD MVR OMR QAR SAR SDG SYP YER'.split(
  ' ',
);
