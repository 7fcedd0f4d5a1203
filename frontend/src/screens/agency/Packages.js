const Packages = () => null;

export default Packages;
