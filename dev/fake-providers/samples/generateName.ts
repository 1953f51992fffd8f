// Each entry is Japanese text and its romanisation. Coprime list lengths make every pair occur before
// the first one repeats.
const MODIFIERS = parseWords(
  `はじまり:Hajimari 夜明け:Yoake 雨上がり:Ameagari 星降る夜:Hoshifuru_Yoru ふたり:Futari 最後:Saigo 真夏:Manatsu
  黄昏:Tasogare 遠い日:Tooi_Hi 嵐:Arashi 秘密:Himitsu 雪解け:Yukidoke 明日:Ashita 風:Kaze 月夜:Tsukiyo
  それぞれ:Sorezore 旅立ち:Tabidachi`,
);
const NOUNS = parseWords(
  `約束:Yakusoku 足音:Ashioto 手紙:Tegami 決意:Ketsui 記憶:Kioku 帰り道:Kaerimichi 地図:Chizu 再会:Saikai
  答え:Kotae 来訪者:Raihousha 灯火:Tomoshibi 選択:Sentaku 歌:Uta`,
);
const FAMILY_NAMES = parseWords(
  `青葉:Aoba 朝霧:Asagiri 白波:Shiranami 月城:Tsukishiro 風見:Kazami 星川:Hoshikawa 雪村:Yukimura 若竹:Wakatake
  秋月:Akizuki 水無瀬:Minase 花守:Hanamori`,
);
const GIVEN_NAMES = parseWords(
  '湊:Minato 紬:Tsumugi 蓮:Ren 小春:Koharu 樹:Itsuki 楓:Kaede 奏太:Souta 千景:Chikage 律:Ritsu 澪:Mio',
);

export interface GeneratedName {
  japanese: string;
  romaji: string;
}

function parseWords(text: string): GeneratedName[] {
  return text.split(/\s+/).map((entry) => {
    const [japanese = '', romaji = ''] = entry.split(':');
    return { japanese, romaji: romaji.replace('_', ' ') };
  });
}

function getWord(words: GeneratedName[], index: number): GeneratedName {
  const word = words[index % words.length];
  if (!word) throw new RangeError(`index must be a non-negative integer; received ${index}`);
  return word;
}

/** Returns a fictional episode or song title. Any 221 consecutive indexes give distinct titles. */
export function generateTitle(index: number): GeneratedName {
  const [modifier, noun] = [getWord(MODIFIERS, index), getWord(NOUNS, index)];
  return {
    japanese: `${modifier.japanese}の${noun.japanese}`,
    romaji: `${modifier.romaji} no ${noun.romaji}`,
  };
}

export function generatePersonName(index: number): GeneratedName {
  const [family, given] = [getWord(FAMILY_NAMES, index), getWord(GIVEN_NAMES, index)];
  return { japanese: `${family.japanese}${given.japanese}`, romaji: `${given.romaji} ${family.romaji}` };
}
