// SCAFFOLD
export default {};
