/** A point for each of China's counties, often its middle, from the Countries States Cities Database (ODbL 1.0). */
import { barePlace, oneOff, type City } from "./geoNames";
import { ISO_REGIONS } from "./regions";

const read = (file: string): Record<string, string>[] =>
  oneOff(`@countrystatecity/countries/data/China-CN/${file}.json`);

/** Counties that the source spells as in Mongolian, Tibetan or Uyghur, and that GeoNames has no seat for. */
export const SPELLINGS: Readonly<Record<string, string | undefined>> = {
  托克托县: "Togtoh",
  和林格尔县: "Horinger",
  科尔沁左翼后旗: "Horqin Left Rear",
  霍林郭勒市: "Holingol",
  鄂托克前旗: "Otog Front",
  阿荣旗: "Arun",
  莫力达瓦达斡尔族自治旗: "Morin'dawa",
  陈巴尔虎旗: "Old Barag",
  新巴尔虎右旗: "New Barag Right",
  乌拉特后旗: "Urad Rear",
  杭锦后旗: "Hanggin Rear",
  太仆寺旗: "Taibus",
  昆都仑区: "Hondlon",
  尼木县: "Nyêmo",
  曲水县: "Qüxü",
  琼结县: "Qonggyai",
  曲松县: "Qusum",
  洛扎县: "Lhozhag",
  加查县: "Gyaca",
  隆子县: "Lhünzê",
  浪卡子县: "Nagarzê",
  错那市: "Cona",
  英吉沙县: "Yengisar",
  林周县: "Lhünzhub",
  当雄县: "Damxung",
  墨竹工卡县: "Maizhokunggar",
  措美县: "Comai",
  木垒哈萨克自治县: "Mori",
  奎屯市: "Kuytun",
  霍尔果斯市: "Korgas",
  布尔津县: "Burqin",
  阿拉尔市: "Aral",
  可克达拉市: "Kokdala",
};

export function readCountyPoints(): City[] {
  return read("states").flatMap((state) => {
    const admin1 = ISO_REGIONS.CN.regions.find(({ names }) => names.en?.startsWith(state.name))?.admin;
    if (!admin1) return [];
    return read(`${state.name.replaceAll(" ", "_")}-${state.iso2}/cities`).map(
      ({ name, latitude, longitude }) =>
        barePlace({ name, lat: latitude, lng: longitude, country: "CN", admin1 }),
    );
  });
}
