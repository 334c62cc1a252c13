// What the rules leave open, or get wrong. These are model-written. A ruling that is no longer needed fails the build.
import type { IcaoRuling } from './icao';
import type { IdentityRuling } from './identity';
import type { ZoneRuling } from './zones';

export interface Rulings {
  identity: IdentityRuling[];
  zone: ZoneRuling[];
  icao: IcaoRuling[];
}

const identity: IdentityRuling[] = [
  { code: 'BLW', country: 'SO', reason: 'Beledweyne has flights, and Bellows Field is closed' },
  { code: 'BSI', country: 'PH', reason: 'Balesin has flights from Manila, and Blairsville none' },
  { code: 'BSZ', country: 'KG', reason: "Bishkek's Manas took the code in place of FRU" },
  { code: 'CEL', country: 'BR', reason: 'Canela is open, and Cape Eleuthera is closed' },
  { code: 'HAY', country: 'CO', reason: "Aguachica's Hacaritama has flights, and Haycock none" },
  { code: 'HNG', country: 'CN', reason: 'Reissued to Hainanzhou Gonghe' },
  { code: 'JIO', country: 'ID', reason: 'Reissued from a heliport to Tiakur' },
  { code: 'JNH', country: 'CN', reason: 'Reissued from a heliport to Jiaxing Nanhu' },
  { code: 'JSK', country: 'IR', reason: 'Reissued from a heliport to Jask' },
  { code: 'KSR', country: 'ID', reason: 'Selayar has flights, and Sandy River none' },
  { code: 'KUZ', country: 'GL', reason: 'Kuummiit has flights, and those to Gunsan use KUV' },
  { code: 'LKI', country: 'ID', reason: "Simeulue's Lasikin has flights, and those to Duluth use DLH" },
  { code: 'MJY', country: 'RU', reason: 'Reissued to Motygino' },
  { code: 'MUU', country: 'BR', reason: 'Barra Grande has flights, and Mount Union none' },
  { code: 'MZS', country: 'IN', reason: 'Reissued to Moradabad' },
  { code: 'PHH', country: 'NP', reason: 'Reissued to Pokhara International' },
  { code: 'SES', country: 'RU', reason: 'Svetlogorsk has flights, and Selfield is closed' },
  { code: 'SGG', country: 'GL', reason: 'Sermiligaaq has flights, and Simanggang none' },
  { code: 'SNX', country: 'IR', reason: 'Semnan is open, and Sabana de la Mar is closed' },
  { code: 'SWZ', country: 'AZ', reason: 'Reissued to Alat. Western Sydney is WSI' },
  { code: 'TCV', country: 'BS', reason: 'Reissued to Torch Cay. Flights to Tete use TET' },
  { code: 'TKM', country: 'RU', reason: 'Taksimo has flights, and those to Tikal use FRS' },
  { code: 'YAE', country: 'RU', reason: 'Reissued from Alta Lake to Yartsevo' },
];

const zone: ZoneRuling[] = [
  // Both lists are wrong, and would outvote the map.
  { codes: ['GEI', 'MVI'], zone: 'Pacific/Bougainville', reason: 'In the Bougainville region' },
  { codes: ['KDY'], zone: 'Asia/Khandyga', reason: "Khandyga's own airport" },
  { codes: ['NBW'], zone: 'America/New_York', reason: "The naval base keeps US Eastern time, not Cuba's" },

  // The listed zone is wrong, and the map is right.
  {
    codes: ['BOQ', 'DOS', 'IUS', 'KAF', 'KTK', 'KWV', 'KXR', 'LHP', 'OTY', 'SBV', 'UBI'],
    zone: 'Pacific/Bougainville',
    reason: 'In the Bougainville region',
  },
  { codes: ['DHO', 'YZL'], zone: 'America/Fort_Nelson', reason: "In British Columbia's Northern Rockies" },
  { codes: ['IBB'], zone: 'Pacific/Galapagos', reason: 'On Isabela, in the Galápagos' },
  { codes: ['QAT'], zone: 'Antarctica/Troll', reason: "Troll station's own airfield" },
  { codes: ['QBP', 'QPE'], zone: 'Australia/Adelaide', reason: 'Parafield and Edinburgh are in Adelaide' },
  { codes: ['QDB'], zone: 'America/Sao_Paulo', reason: 'In Rio Grande do Sul' },
  { codes: ['QLB', 'QLL'], zone: 'Australia/Melbourne', reason: 'Ballarat and Lilydale are in Victoria' },
  { codes: ['TBM'], zone: 'Asia/Pontianak', reason: 'In Central Kalimantan' },
  { codes: ['TJG'], zone: 'Asia/Makassar', reason: 'In South Kalimantan' },
  { codes: ['UNS'], zone: 'America/Nome', reason: 'Umnak lies east of where Aleutian time begins' },
  { codes: ['YDE'], zone: 'America/Goose_Bay', reason: 'In the part of Labrador that keeps Atlantic time' },
  { codes: ['YQE'], zone: 'America/Edmonton', reason: 'Kimberley keeps the same time as Cranbrook' },
  { codes: ['ZFB'], zone: 'America/Blanc-Sablon', reason: "On Quebec's Lower North Shore" },
  { codes: ['ZVG'], zone: 'Australia/Perth', reason: 'The Springvale in Western Australia' },

  // A listed position is wrong, and misleads the map.
  { codes: ['AHM'], zone: 'America/Los_Angeles', reason: 'Ashland, Oregon' },
  { codes: ['KLI'], zone: 'Africa/Kinshasa', reason: 'Kotakoli is north of the equator, in Nord-Ubangi' },
  { codes: ['LGR'], zone: 'America/Coyhaique', reason: 'Cochrane is in Aysén' },
  { codes: ['LNH', 'MUP', 'WLL'], zone: 'Australia/Darwin', reason: 'Cattle stations in the Northern Territory' },
  { codes: ['MIH', 'QBS'], zone: 'Australia/Perth', reason: 'Mitchell Plateau and Jundee are in Western Australia' },
  { codes: ['PIG'], zone: 'America/Manaus', reason: 'The Pitinga mine is in Amazonas' },
  { codes: ['VEX'], zone: 'America/Chicago', reason: 'The Tioga in North Dakota' },
  { codes: ['WAU'], zone: 'Australia/Darwin', reason: 'The Wauchope with an airstrip is in the Northern Territory' },
  { codes: ['YBN'], zone: 'America/Toronto', reason: 'The Borden in Ontario' },
  { codes: ['YMR'], zone: 'America/Vancouver', reason: 'The Merry Island in British Columbia' },
  { codes: ['ZLR'], zone: 'America/Santiago', reason: 'Linares is in Maule, not Aysén' },
];

const icao: IcaoRuling[] = [
  { iataByIcao: { MGMM: 'FRS' }, reason: 'Reissued to Mundo Maya from Melchor de Mencos' },
  { iataByIcao: { UZTT: 'TAS' }, reason: "Tashkent's new code, beside the UTTT that both lists give" },
  { iataByIcao: { LUKK: 'RMO', UBBG: 'GNJ', UCFM: 'BSZ' }, reason: 'OurAirports has them under their old IATA codes' },
  {
    iataByIcao: {
      LTDB: 'COV',
      MMTL: 'TQO',
      OERS: 'RSI',
      VAHS: 'HSR',
      VANM: 'NMI',
      VDSA: 'SAI',
      VDTI: 'KTI',
      VVLT: 'LTH',
    },
    reason: 'Newer than the copy of OurAirports',
  },
  {
    iataByIcao: {
      RJAM: 'MUS',
      RJBH: 'HIW',
      RJCR: 'RBJ',
      RJDA: 'AXJ',
      RJDU: 'OMJ',
      RJTU: 'QUT',
      ROKR: 'KJP',
      RORA: 'AGJ',
      RORH: 'HTR',
    },
    reason: "Japan's small airfields, which the copy of OurAirports leaves out",
  },
  {
    iataByIcao: { ZBYC: 'YCU', ZGBH: 'BHY', ZLYL: 'UYN', ZSLY: 'LYI', ZSZS: 'HSN', ZUBZ: 'BZX' },
    reason: 'Chinese airports with jet service, which the copy of OurAirports leaves out',
  },
];

export const RULINGS: Rulings = { identity, zone, icao };
