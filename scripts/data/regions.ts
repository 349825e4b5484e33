/** Names for GeoNames' first-level codes, in the countries where towns most often share a name. */
const LISTS = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
    IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts,
    MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada,
    NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York, NC North Carolina, ND North Dakota,
    OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island, SC South Carolina,
    SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont, VA Virginia, WA Washington,
    WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `01 Alberta, 02 British Columbia, 03 Manitoba, 04 New Brunswick, 05 Newfoundland and Labrador,
    07 Nova Scotia, 08 Ontario, 09 Prince Edward Island, 10 Québec, 11 Saskatchewan, 12 Yukon,
    13 Northwest Territories, 14 Nunavut`,
  AU: `01 Australian Capital Territory, 02 New South Wales, 03 Northern Territory, 04 Queensland,
    05 South Australia, 06 Tasmania, 07 Victoria, 08 Western Australia`,
  GB: "ENG England, NIR Northern Ireland, SCT Scotland, WLS Wales",
  CN: `01 Anhui, 02 Zhejiang, 03 Jiangxi, 04 Jiangsu, 05 Jilin, 06 Qinghai, 07 Fujian, 08 Heilongjiang,
    09 Henan, 10 Hebei, 11 Hunan, 12 Hubei, 13 Xinjiang, 14 Tibet, 15 Gansu, 16 Guangxi, 18 Guizhou,
    19 Liaoning, 20 Inner Mongolia, 21 Ningxia, 22 Beijing, 23 Shanghai, 24 Shanxi, 25 Shandong,
    26 Shaanxi, 28 Tianjin, 29 Yunnan, 30 Guangdong, 31 Hainan, 32 Sichuan, 33 Chongqing`,
};

/** Keyed as "US.IL". */
export const REGION_NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries(LISTS).flatMap(([country, list]) =>
    list.split(/,\s+/).map((entry) => {
      const [code, ...words] = entry.split(" ");
      return [`${country}.${code}`, words.join(" ")] as const;
    }),
  ),
);
