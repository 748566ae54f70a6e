/**
 * Given names that are common in the cycling nations, without accents. They tell where a surname
 * starts when capitals do not. Names that are frequent as a second surname, such as Martin, are left out.
 */
export const COMMON_GIVEN_NAMES = `
  aaron adam adrien alberto alejandro alessandro alex alexander alexandre alexey alexis alvaro amund anders
  andre andrea andreas andres andrew angel anthony antoine anton antonio arnaud arne aurelien axel baptiste
  bart ben benjamin benoit bert bjorn bruno bryan carl carlos cedric charles chris christian christophe
  christopher clement craig cyril damiano damien daniel david davide diego dries dylan edoardo eduardo
  edward emil enrique eric erik esteban fabian fabien fabio felipe felix fernando filippo florian francesco
  francisco francois frank frederik fredrik gabriel geoffrey georg george giacomo gianni giovanni giulio
  guillaume hans harry henri henrik hugo ian ignacio isaac ivan jack jacob jakob jakub james jan jasper
  javier jean jens jeremy jesus joao johan johannes john jon jonas jonathan jordan jordi jorge joris jose
  joseph joshua juan julian julien karl kasper kenneth kevin knut kristian kristoffer lars laurens laurent
  lewis liam lorenzo louis luc luca lucas luis lukas luke mads magnus manuel marc marco marcus mark markus
  mathias mathieu matteo matthew matthieu mattia max maxime maximilian michael michel michele miguel mikel
  mikkel murray nathan nicolas niels niklas nils odd ole oliver olivier oscar pablo pascal patrick paul
  pavel pedro per peter philippe pierre quentin rafael rasmus raul remi richard rick robert roberto romain
  ruben rui ryan sam samuel santiago sean sebastian sebastien sergio simon simone soren stefan stefano
  stephane steven sven thibaut thomas tim timo tobias tom tony tor valentin vegard victor vincent vincenzo
  william wout xavier yves

  agnieszka alessia alice alicia alison amalie amanda amber ana anais anna anne annemiek audrey barbara
  camilla camille carmen caroline catalina cecilie celia charlotte chiara chloe christina claire clara
  clemence elena eleonora eline elisa elisabeth elise elizabeth ella ellen emilia emilie emily emma eva
  femke francesca franziska giulia grace hannah ingrid isabel isabella jade jane jeanne julia julie juliette
  karolina katarzyna katrine kimberley kristen laura lea letizia linda lisa lotte louise lucia lucie lucy
  margot maria marianne marie marine marion marta marte mary maud mie monica morgane nadia natalie nina
  noemie olivia paula pauline rachel rebecca robyn rosa ruth sara sarah sigrid silvia sofia sophie susanne
  valentina valerie victoria vitoria zoe
`
  .trim()
  .split(/\s+/);

/** Each group lists forms of one given name, between which results sites switch. */
// prettier-ignore
export const GIVEN_NAME_VARIANTS = [
  ['alex', 'alexander'], ['alex', 'alexandre'], ['alex', 'alexandra'], ['andy', 'andrew'], ['ben', 'benjamin'],
  ['chris', 'christopher'], ['dan', 'dani', 'daniel'], ['eddie', 'edward'], ['fred', 'alfred'],
  ['joe', 'joey', 'joseph'], ['josh', 'joshua'], ['kasia', 'katarzyna'], ['kim', 'kimberley'],
  ['lizzie', 'elizabeth'], ['matt', 'matthew'], ['max', 'maximilian'], ['mike', 'michael'],
  ['nick', 'nicholas'], ['rob', 'robert'], ['sam', 'samuel'], ['steve', 'stephen', 'steven'],
  ['tim', 'timothy'], ['tom', 'thomas'], ['will', 'william'],
];
