import Papa from 'papaparse';
import { createCatalogFood, type CatalogRecord } from '../../src/domain/food/catalogFood';

/** An excerpt of `assets/foods.csv`, so that seeding does not wait for the catalog import. */
const CATALOG_EXCERPT = `id,name,description,emoji,kcalPer100,proteinPer100,carbPer100,fatPer100,baseUnit,portions
usda-12061,Almonds,"Whole, unsalted",🌰,579,21.15,21.55,49.93,g,handful:30|almond:1.2|cup:143|tablespoon:8.9
usda-09003,Apple,"Fresh, with skin",🍎,52,0.26,13.81,0.17,g,"medium apple:182|small apple:149|large apple:223|cup, sliced:109"
usda-09040,Banana,"Fresh, peeled",🍌,89,1.09,22.84,0.33,g,"medium banana:118|small banana:101|large banana:136|cup, sliced:150"
usda-09050,Blueberries,Fresh,🫐,57,0.74,14.49,0.33,g,handful:80|cup:148|blueberry:1.4|tablespoon:9.3|bowl:188
usda-01129,Boiled egg,Hard or soft boiled,🥚,155,12.58,1.12,10.61,g,"large egg:50|medium egg:44|small egg:38|cup, chopped:136"
usda-11367,Boiled potato,Peeled,🥔,86,1.71,20.01,0.1,g,medium potato:167|small potato:125|large potato:300|cup:156
usda-11091,Broccoli,Boiled or steamed,🥦,35,2.38,7.18,0.41,g,serving:80|cup:156|spear:37
dish-cappuccino,Cappuccino,Typical recipe: espresso and foamed semi-skimmed milk,☕,41.7,2.65,4.19,1.61,ml,medium cup:260|small cup:182|large cup:338
usda-11124,Carrot,Raw,🥕,41,0.93,9.58,0.24,g,"medium carrot:61|small carrot:50|large carrot:72|cup, chopped:128"
usda-21299,Cheese pizza,"Takeaway, 14-inch, regular crust",🍕,266,11.39,33.33,9.69,g,slice:107|whole pizza:853
usda-05064,Chicken breast,"Cooked, skinless",🍗,165,31.02,0,3.57,g,"breast:172|small breast:86|cup, chopped:140"
dish-chicken-curry,Chicken curry,"Typical recipe: chicken in tomato and onion sauce, no rice",🍛,122.1,12.22,4.13,6.37,g,serving:330|bowl:297|cup:238
dish-chicken-stir-fry,Chicken stir-fry,"Typical recipe: chicken and vegetables, no rice or noodles",🥡,108,12.11,4.45,4.59,g,plate:349|bowl:279|small plate:244|large plate:489
dish-chicken-wrap,Chicken wrap,"Typical recipe: tortilla, chicken, salad and mayonnaise",🌯,205,14.34,15.7,9.01,g,wrap:214
usda-09433,Clementine,"Fresh, peeled",🍊,47,0.85,12.02,0.15,g,clementine:74
dish-coffee-with-milk,Coffee with milk,"Typical recipe: semi-skimmed milk, no sugar",☕,7.8,0.56,0.66,0.29,ml,mug:300|cup:237
usda-01012,Cottage cheese,Full-fat,🧀,98,11.12,3.38,4.3,g,serving:113|cup:210|tablespoon:13.1
usda-19904,Dark chocolate,70–85% cocoa,🍫,598,7.79,45.9,42.63,g,square:10|serving:30|large bar:101
usda-20110,Egg noodles,Cooked,🍜,138,4.54,25.16,2.07,g,serving:180|cup:160|bowl:203
usda-01256,Fat-free Greek yoghurt,"Plain, 0% fat",🥣,59,10.19,3.6,0.39,g,pot:170|bowl:311|cup:245|tablespoon:15.3
usda-08054,Granola,"Oats and honey, without milk",🥣,421,10.55,73.65,11.62,g,serving:48|cup:96|tablespoon:6|handful:30|bowl:122
dish-greek-salad,Greek salad,"Typical recipe: tomato, cucumber, feta, olives and oil",🥗,100.6,2.99,4.19,8.39,g,bowl:302|small bowl:151|large bowl:423
usda-11053,Green beans,Boiled,🫛,35,1.89,7.88,0.28,g,serving:80|cup:125
usda-16158,Hummus,Shop-bought,🫘,166,7.9,14.29,9.6,g,tablespoon:15|serving:55|cup:246
dish-latte,Latte,Typical recipe: espresso and semi-skimmed milk,☕,44.5,2.86,4.4,1.73,ml,medium cup:360|small cup:252|large cup:467|mug:300
dish-lentil-soup,Lentil soup,"Typical recipe: lentils, carrot and onion",🍲,62.5,3.57,9.18,1.53,g,bowl:300|mug:300|cup:237
usda-01033,Parmesan,Hard or freshly grated,🧀,392,35.75,3.22,25.83,g,"tablespoon:5|serving:30|cup, grated:100"
dish-porridge,Porridge,Typical recipe: oats and semi-skimmed milk,🥣,97,4.71,13.79,2.63,g,bowl:280|small bowl:196|large bowl:392|cup:238
usda-20137,Quinoa,Cooked,🍚,120,4.4,21.3,1.92,g,cup:185|bowl:235|tablespoon:11.6
usda-14096,Red wine,Table wine,🍷,84.5,0.07,2.59,0,ml,glass:175|small glass:125|large glass:250|bottle:750
usda-15237,Salmon,"Cooked, farmed Atlantic",🐟,206,22.1,0,12.35,g,fillet:178|small fillet:85
usda-01132,Scrambled egg,With milk and fat,🍳,149,9.99,1.61,10.98,g,large egg:61|cup:220|tablespoon:13.7
dish-green-salad,Side salad,"Typical recipe: leaves, tomato and cucumber, no dressing",🥗,16,0.98,3.46,0.16,g,bowl:130|large bowl:260|cup:78
usda-18029,Sourdough bread,"White, crusty",🍞,272,10.75,51.88,2.42,g,slice:50|large slice:139
dish-spaghetti-bolognese,Spaghetti bolognese,Typical recipe: pasta with beef and tomato sauce,🍝,139.1,8.49,16.7,3.97,g,plate:445|bowl:356|small plate:312|large plate:623
usda-11457,Spinach,Raw,🥬,23,2.86,3.63,0.39,g,handful:30|cup:30|serving:80|bowl:38
usda-13451,Steak,"Top sirloin, grilled",🥩,212,29.33,0,9.67,g,steak:166|small steak:85|large steak:384
usda-09316,Strawberries,Fresh,🍓,32,0.67,7.68,0.3,g,handful:80|strawberry:12|large strawberry:18|cup:152|bowl:193
usda-11508,Sweet potato,Baked,🍠,90,2.01,20.71,0.15,g,medium potato:114|small potato:60|large potato:180|cup:200
dish-tea-with-milk,Tea with milk,"Typical recipe: semi-skimmed milk, no sugar",☕,6.1,0.34,0.77,0.2,ml,mug:300|cup:237
dish-tuna-sandwich,Tuna sandwich,"Typical recipe: tuna, sweetcorn and mayonnaise",🥪,221.5,12.81,20,10.15,g,sandwich:165
usda-20045,White rice,"Cooked, long-grain",🍚,130,2.69,28.17,0.28,g,cup:158|bowl:200|serving:180|tablespoon:9.9
usda-18076,Wholemeal toast,No butter,🍞,306,16.27,51.16,4.07,g,slice:25`;

export const SAMPLE_CATALOG_FOODS = Papa.parse<CatalogRecord>(CATALOG_EXCERPT, {
  header: true,
  dynamicTyping: { kcalPer100: true, proteinPer100: true, carbPer100: true, fatPer100: true },
}).data.map(createCatalogFood);
