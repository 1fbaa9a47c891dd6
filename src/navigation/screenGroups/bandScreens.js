// SCAFFOLD
export default [];
