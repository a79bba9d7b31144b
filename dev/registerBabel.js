// Node cannot resolve the extensionless imports that Metro accepts.
require('@babel/register')(require('./nodeBabelOptions'));
