/** Places of pilgrimage with too few people or names to be kept otherwise, by GeoNames id. Model-labelled. */
export const PILGRIMAGE_IDS = new Set([
  461631, // Aglona
  5461645, // Chimayo
  3561408, // El Cobre
  772218, // Gietrzwałd
  1267345, // Kedarnath
  2963139, // Knock
  3093446, // Licheń Stary
  2644230, // Little Walsingham
  717825, // Máriapócs
  2771893, // Mariazell
  3195499, // Marija Bistrica
  701425, // Medzhybizh
  294258, // Meron
  3116466, // Monistrol de Montserrat
  4903330, // Nauvoo
  255688, // Patmos
  2986145, // Pontmain
  2983333, // Rocamadour
  8521413, // Saint Catherine
  2638822, // Saint Davids
  3063321, // Velehrad
  2969478, // Vézelay
]);
