import type { Cell } from '../sheets/sheet';
import { keyword, keywords, wordsIn } from '../values/words';

/** What a column can be, in the owner's words. */
export const ROLES = {
  date: 'Date',
  amount: 'Amount',
  outflow: 'Money out',
  inflow: 'Money in',
  direction: 'In or out',
  account: 'Wallet',
  toAccount: 'Receiving wallet',
  currency: 'Currency',
  category: 'Category',
  person: 'Person',
  note: 'Note',
  none: 'Not imported',
};
export type Role = keyof typeof ROLES;

export const MONEY_ROLES: Role[] = ['amount', 'outflow', 'inflow'];

/** What a value in the "In or out" column can mean. */
export const MEANINGS = {
  out: 'Money out',
  in: 'Money in',
  sent: 'Transfer out',
  received: 'Transfer in',
  skip: 'Leave out',
};
export type Meaning = keyof typeof MEANINGS;

const OUT = `expense expenses exp expenditure spent spend spending out outflow outgoing outgoings money-out paid-out
  cash-out debit debits withdrawal withdrawals gasto gastos egreso egresos salida salidas cargo cargos débito despesa
  despesas saída saídas despeses dépense dépenses sortie sorties ausgabe ausgaben ausgang soll spesa spese uscita uscite
  uitgave uitgaven af wydatek wydatki výdaj výdaje výdavok výdavky kiadás cheltuială cheltuieli gider harcama utgift
  utgifter udgift udgifter meno menot trošak troškovi rashod έξοδο έξοδα расход расходы трата траты списание витрата
  витрати разход pengeluaran keluar perbelanjaan chi chi-tiêu khoản-chi รายจ่าย ค่าใช้จ่าย खर्च व्यय مصروف مصروفات هزینه הוצאה
  הוצאות 支出 出金 지출 출금`;
const IN = `income incomes inc earning earnings revenue received in inflow incoming money-in paid-in cash-in credit credits
  deposit deposits ingreso ingresos entrada entradas abono abonos crédito receita receitas renda ingressos revenu revenus
  recette recettes entrée entrées einnahme einnahmen einkommen eingang haben entrata entrate reddito inkomst inkomsten
  inkomen bij przychód przychody dochód wpływ wpływy příjem příjmy bevétel venit venituri gelir inkomster inntekt indtægt
  tulo tulot prihod prihodi έσοδο έσοδα доход доходы приход поступление пополнение дохід доходи надходження pemasukan
  pendapatan masuk thu thu-nhập khoản-thu รายรับ รายได้ आय دخل درآمد הכנסה הכנסות 收入 収入 入金 수입 입금`;
const TRANSFER = `transfer transfers transferencia transferir traspaso transfert virement umbuchung übertrag trasferimento
  overboeking przelew převod átvezetés överföring siirto перевод переказ chuyển-khoản โอน 转账 轉帳 振替 이체`;

/** Headings by role. Where several columns could fill one role, the earlier word wins. */
const HEADINGS: Record<Role, string> = {
  date: `date transaction-date datetime fecha data datum buchungstag dato päivämäärä pvm tarih tanggal tgl tarikh ngày дата
    ημερομηνία วันที่ तारीख दिनांक تاريخ التاريخ תאריך 日期 日付 年月日 날짜 일자 일시 timestamp period day día jour tag when time
    zeit waktu thời-gian время 时间 時間 日時 기간`,
  amount: `amount amt importe monto montant betrag importo valor bedrag kwota částka suma összeg tutar belopp beløp beløb summa
    iznos znesek ποσό сумма сума nominal số-tiền จำนวนเงิน राशि مبلغ المبلغ סכום 金额 金額 금액 sum total totale summe somme umsatz
    value cost costs costo coste custo coût kosten koszt wartość стоимость biaya money price precio preço prix preis prezzo
    prijs cena pris fiyat цена harga giá ราคา 价格 価格 费用 가격 비용 jumlah miktar cantidad paid`,
  outflow: OUT,
  inflow: IN,
  direction: `income/expense expense/income debit/credit credit/debit dr/cr cr/dr d/c in/out af/bij soll/haben direction 收/支
    收支类型 収支 수입/지출 transaction-type type kind tipo typ art soort rodzaj típus tip tür jenis tipe loại тип вид ประเภท نوع
    النوع סוג 类型 類型 区分 種別 구분 유형 movimiento operación операция`,
  toAccount: 'to-account to-wallet destination-account cuenta-destino conta-destino zielkonto',
  account: `account accounts wallet account-name from-account cuenta cuentas cartera billetera conta contas carteira compte
    konto rachunek conto rekening účet számla cont hesap tili račun λογαριασμός счёт кошелёк рахунок akun dompet tài-khoản ví บัญชี حساب
    الحساب חשבון 账户 帳戶 口座 資産 계좌 자산`,
  currency: `currency currency-code ccy moneda divisa moeda devise monnaie währung valuta waluta měna pénznem para-birimi
    νόμισμα валюта mata-uang tiền-tệ สกุลเงิน عملة العملة מטבע 货币 币种 幣別 通貨 통화 화폐`,
  category: `category categories category-name categoría catégorie kategorie kategoria kategori kategorija rubro luokka
    κατηγορία категория категорія danh-mục hạng-mục หมวดหมู่ श्रेणी فئة الفئة קטגוריה 分类 分類 类别 類別 カテゴリ カテゴリー 費目 大項目
    분류 카테고리 대분류 group subcategory`,
  person: 'person persona pessoa personne osoba',
  note: `payee merchant vendor store shop place title name item items description desc details particulars narration purpose
    what note notes memo comment comments remark remarks descripción concepto detalle nota notas título nombre comentario
    descrição histórico observação observações libellé titre nom commentaire remarque beschreibung bezeichnung
    verwendungszweck titel notiz notizen bemerkung kommentar descrizione titolo nome causale omschrijving notitie opis nazwa
    tytuł notatka popis poznámka leírás megjegyzés descriere açıklama beskrivning beskrivelse kuvaus περιγραφή описание
    название наименование комментарий примечание заметки опис коментар keterangan catatan deskripsi ghi-chú nội-dung mô-tả
    รายการ หมายเหตุ विवरण الوصف ملاحظات תיאור 备注 備註 備考 说明 描述 项目 項目 商品 内容 摘要 メモ 品目 내용 내역 메모 항목 비고`,
  none: `id no nr number balance running-balance saldo solde kontostand остаток баланс 余额 残高 잔액 quantity qty menge 数量 수량
    rate exchange-rate tipo-de-cambio month year week weekday mes año mois monat jahr status payment payment-method
    payment-mode payment-type method mode card card-type account-type budget cumulative`,
};

const VALUES: Record<Exclude<Meaning, 'skip'>, string> = {
  out: `${OUT} d dr db purchase expense-balance`,
  in: `${IN} c cr refund salary income-balance`,
  sent: `${TRANSFER} transfer-out outgoing-transfer 转出 轉出 이체출금`,
  received: 'transfer-in incoming-transfer 转入 轉入 이체입금',
};

const byWord = <Key extends string>(lists: Record<Key, string>) =>
  new Map(
    (Object.entries(lists) as [Key, string][]).flatMap(([key, list]) =>
      keywords(list).map((word, rank) => [word, { key, rank }] as const),
    ),
  );

const ROLE_WORDS = byWord(HEADINGS);
const MEANING_WORDS = byWord(VALUES);
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff\uac00-\ud7af]/;

/** Added to the rank of a heading that only holds a known word, as "Amount paid in cash" does. */
export const PARTIAL = 1000;
/** Which word decides in such a heading: "Expense date" is a date, and "Debit amount" money out. */
const DECIDING: Role[] = [
  'none',
  'date',
  'category',
  'direction',
  'outflow',
  'inflow',
  'amount',
  'currency',
  'account',
  'note',
];

/** The roles that a heading suggests, likeliest first. A lower rank is a surer match. */
export function rolesFor(heading: Cell): { key: Role; rank: number }[] {
  const text = String(heading).slice(0, 80);
  const whole = keyword(text.replace(/(.)[(（[].*/, '$1'));
  const exact = ROLE_WORDS.get(whole);
  if (exact) return [exact];
  const words = UNSPACED_SCRIPT.test(whole)
    ? [...ROLE_WORDS.keys()].filter((word) => UNSPACED_SCRIPT.test(word) && whole.includes(word))
    : wordsIn(text.replace(/([a-z])([A-Z])/g, '$1 $2')).filter(
        (word, at, all) => word !== 'in' || (at === all.length - 1 && /in$/i.test(text)),
      );
  return words
    .flatMap((word) => ROLE_WORDS.get(word) ?? [])
    .filter(({ key }) => DECIDING.includes(key))
    .sort((a, b) => DECIDING.indexOf(a.key) - DECIDING.indexOf(b.key))
    .map(({ key, rank }) => ({ key, rank: rank + PARTIAL }));
}

export function meaningOf(value: string): Meaning | undefined {
  if (value === '+' || value === '-') return value === '+' ? 'in' : 'out';
  return MEANING_WORDS.get(wordsIn(value).join(''))?.key;
}

/** What a phrase such as "Fixed expense" probably means. "Income tax" shows why the owner is asked. */
export const hintedMeaning = (value: string): Meaning | undefined =>
  meaningOf(value) ??
  wordsIn(value)
    .filter((word) => word.length > 4)
    .map(meaningOf)
    .find(Boolean);

const oneOf = (list: string) => {
  const known = new Set(keywords(list));
  return (text: string) => text !== '' && text.length < 30 && known.has(keyword(text));
};

export const saysOpening =
  oneOf(`opening-balance initial-balance starting-balance saldo-inicial solde-initial anfangsbestand
  anfangssaldo saldo-iniziale beginsaldo saldo-początkowe saldo-awal начальный-баланс начальный-остаток 期初余额 기초잔액`);

export const saysTotal =
  oneOf(`total totals subtotal grand-total sum summe gesamt totale totaal suma razem celkem toplam
  итого всего разом jumlah tổng รวม 合计 合計 总计 小计 小計 합계 총계`);

export const saysWayToPay =
  oneOf(`cash card credit-card debit-card cheque upi pix paypal efectivo tarjeta dinheiro cartão
  espèces carte karte contanti carta gotówka karta tunai nakit наличные карта 现金 現金 현금 카드`);

export const saysIncome =
  oneOf(`${IN} salary wages paycheck salario sueldo salaire gehalt lohn stipendio wynagrodzenie maaş
  gaji lương зарплата 工资 給料 給与 급여 월급`);
