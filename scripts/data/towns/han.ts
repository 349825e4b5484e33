/** Place names in Chinese characters. */
import { Converter } from "opencc-js";

const fromJapanese = Converter({ from: "jp", to: "cn" });
const fromTraditional = Converter({ from: "t", to: "cn" });
const toTraditional = Converter({ from: "cn", to: "tw" });

export const toJapanese = Converter({ from: "cn", to: "jp" });

export const toSimplified = (name: string, country: string): string =>
  (country === "JP" ? fromJapanese : fromTraditional)(name);

export const hasHan = (name: string): boolean => /[\u4e00-\u9fff]/.test(name);

const PEOPLES =
  "蒙古 回 藏 维吾尔 苗 彝 壮 布依 朝鲜 满 侗 瑶 白 土家 哈尼 哈萨克 傣 黎 傈僳 佤 畲 拉祜 水 东乡 纳西 景颇 柯尔克孜 土 达斡尔 仫佬 羌 布朗 撒拉 毛南 仡佬 锡伯 普米 塔吉克 怒 保安 裕固 独龙 各";
const RANK = new RegExp(
  `^(.{2,}?)(?:(?:${PEOPLES.replaceAll(" ", "|")}|族)*自治[区州县旗]|回族区|新区|地区|特区|[省市区區县縣県都府盟町村])$`,
);

/** Without its rank: 海淀 from 海淀区, and 广西 from 广西壮族自治区. */
export const stemOf = (name: string): string => name.replace(RANK, "$1");

/** As it is written in China, Taiwan and Japan, with and without its rank. */
export function hanForms(name: string, country: string): string[] {
  const spoken = name.endsWith("自治州") ? [`${stemOf(name)}州`] : [];
  return [name, stemOf(name), ...spoken].flatMap((form) => {
    const simplified = toSimplified(form, country);
    return [form, simplified, toTraditional(simplified), toJapanese(simplified)];
  });
}
